import type { ReactNode } from 'react';

export function DailyReportScreen(): ReactNode {
  return null;
}
