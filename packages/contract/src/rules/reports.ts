export const AGING_BUCKET_NAMES = [
  'currentCents',
  'days1To30Cents',
  'days31To60Cents',
  'days61To90Cents',
  'over90DaysCents',
] as const;
export type AgingBucketName = (typeof AGING_BUCKET_NAMES)[number];

interface AgingBucket {
  label: string;
  /** Both bounds are inclusive; null means unbounded. A charge is 0 days overdue on its due date. */
  minDaysOverdue: number | null;
  maxDaysOverdue: number | null;
}

export const AGING_BUCKETS: Record<AgingBucketName, AgingBucket> = {
  currentCents: { label: 'Current', minDaysOverdue: null, maxDaysOverdue: 0 },
  days1To30Cents: { label: '1–30 days', minDaysOverdue: 1, maxDaysOverdue: 30 },
  days31To60Cents: { label: '31–60 days', minDaysOverdue: 31, maxDaysOverdue: 60 },
  days61To90Cents: { label: '61–90 days', minDaysOverdue: 61, maxDaysOverdue: 90 },
  over90DaysCents: { label: '91+ days', minDaysOverdue: 91, maxDaysOverdue: null },
};
