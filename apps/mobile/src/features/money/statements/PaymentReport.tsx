import { endpoints, formatCents, formatDate, formatPaymentMethod, type ReceivedPayment } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { useEndpointPath } from '../../../components/files/use-remote-file';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import { useMembership } from '../../../session/contexts';
import { EmptyState, RowValue } from '../../../ui';
import { PaymentSummary, type MethodFilter } from './PaymentSummary';
import { PeriodPicker } from '../../../components/reports/PeriodPicker';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ShareCsvButton } from './ShareCsvButton';
import { usePeriod } from '../../../components/reports/use-period';

const REVERSAL_CAPTIONS = { refund: 'refunded', return: 'returned' };
const REINSTATEMENT_CAPTIONS = { refund: 'refund failed', return: 'restored' };

function getCaption({ kind, reversalType, reinstatedType }: ReceivedPayment): string | undefined {
  if (kind === 'reversal' && reversalType !== null) {
    return REVERSAL_CAPTIONS[reversalType];
  }
  return reinstatedType === null ? undefined : REINSTATEMENT_CAPTIONS[reinstatedType];
}

function PaymentRow({ payment }: { payment: ReceivedPayment }): ReactNode {
  const navigation = useNavigation();
  return (
    <UnitRow
      label={payment.unitLabel}
      ownerNames={payment.ownerNames}
      detail={formatPaymentMethod(payment.paymentMethod, payment.paymentDetail)}
      trailing={
        <RowValue
          value={formatCents(payment.receivedCents)}
          color={payment.kind === 'reversal' ? 'danger' : 'text'}
          caption={getCaption(payment)}
        />
      }
      onPress={() => navigation.navigate('LedgerEntry', { entryId: payment.id })}
    />
  );
}

export function PaymentReport({ header }: { header: ReactNode }): ReactNode {
  const { today } = useMembership();
  const period = usePeriod('this_month');
  const [methodFilter, setMethodFilter] = useState<MethodFilter>('all');
  const request = { ...period.range, paymentMethod: methodFilter === 'all' ? undefined : methodFilter };
  const query = useEndpointPages(endpoints.getPaymentReport, request);
  const csvUrl = useEndpointPath(endpoints.downloadPaymentReport, request);
  const hasPayments = query.data !== undefined && query.data[0].items.length > 0;
  return (
    <ListScreen
      query={query}
      subject="the payments"
      header={
        <>
          {header}
          <PeriodPicker
            period={period}
            names={['this_month', 'last_month', 'this_year', 'last_year', 'custom']}
          />
        </>
      }
      skeleton={<ReportSkeleton />}
      renderSummary={({ methodTotals }) => (
        <PaymentSummary methodTotals={methodTotals} filter={methodFilter} onChangeFilter={setMethodFilter} />
      )}
      getSectionTitle={(payment) => formatDate(payment.postedOn, 'long')}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      emptyState={
        <EmptyState
          icon={Banknote}
          tone="neutral"
          title="No payments on these dates."
          message="Choose other dates to see more."
        />
      }
      footer={hasPayments && <ShareCsvButton url={csvUrl} title={`Payments ${request.endDate ?? today}`} />}
    />
  );
}
