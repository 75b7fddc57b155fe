import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../ui';
import { AgingReport } from './AgingReport';
import { PaymentReport } from './PaymentReport';

const REPORT_OPTIONS = [
  { value: 'aging', label: 'Who owes' },
  { value: 'payments', label: 'Payments' },
] as const;

export function ReportsScreen(): ReactNode {
  const [reportName, setReportName] = useState<(typeof REPORT_OPTIONS)[number]['value']>('aging');
  const header = <SegmentedControl options={REPORT_OPTIONS} value={reportName} onChange={setReportName} />;
  return reportName === 'aging' ? <AgingReport header={header} /> : <PaymentReport header={header} />;
}
