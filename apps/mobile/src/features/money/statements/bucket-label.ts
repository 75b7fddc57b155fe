import { AGING_BUCKETS, type AgingBucketName } from '@hoa/contract';

/** Buckets count from the due date, so they hold dues that are still in their grace period and not late. */
export function formatBucketLabel(bucketName: AgingBucketName): string {
  return bucketName === 'currentCents' ? 'Due today or later' : `Due ${AGING_BUCKETS[bucketName].label} ago`;
}
