import { AGING_BUCKETS, type AgingBucketName } from '@hoa/contract';

export function formatBucketLabel(bucketName: AgingBucketName): string {
  return bucketName === 'currentCents' ? 'Not late yet' : `${AGING_BUCKETS[bucketName].label} late`;
}
