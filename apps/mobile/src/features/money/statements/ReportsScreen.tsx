import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { SegmentedControl } from '../../../ui';
import { AgingReport } from './AgingReport';
import { PaymentReport } from './PaymentReport';

const REPORT_OPTIONS = [
  { value: 'aging', label: 'Who owes' },
  { value: 'payments', label: 'Payments' },
] as const;

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const [reportName, setReportName] = useState(route.params?.reportName ?? 'aging');
  const header = <SegmentedControl options={REPORT_OPTIONS} value={reportName} onChange={setReportName} />;
  return reportName === 'aging' ? <AgingReport header={header} /> : <PaymentReport header={header} />;
}
