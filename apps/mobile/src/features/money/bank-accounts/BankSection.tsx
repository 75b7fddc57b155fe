import { endpoints, formatCents, formatDate } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { JOURNAL_RECORD_ICONS } from '../../../components/accounting/journal-records';
import { ActionList } from '../../../components/actions/ActionList';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { ActionMenu, IconTile, Row, RowGroup, RowValue, Section, TabHeader } from '../../../ui';
import { AccountingIntroduction } from './AccountingIntroduction';
import { BalanceHistoryCard } from './BalanceHistoryCard';
import { BankAccountRow } from './BankAccountRow';
import { BankTasks } from './BankTasks';

export function BankMenu(): ReactNode {
  const { navigate } = useNavigation();
  const icons = JOURNAL_RECORD_ICONS;
  return (
    <ActionMenu
      icon={Plus}
      label="Add to the books"
      variant="filled"
      actions={[
        { label: 'Add an expense', icon: icons.expense, onPress: () => navigate('ExpenseEditor') },
        { label: 'Record a deposit', icon: icons.deposit, onPress: () => navigate('DepositEditor') },
        { label: 'Add other income', icon: icons.other_income, onPress: () => navigate('OtherIncomeEditor') },
        {
          label: 'Record a transfer',
          icon: icons.bank_transfer,
          onPress: () => navigate('BankTransferEditor'),
        },
        { label: 'Add a bank account', icon: Landmark, onPress: () => navigate('BankAccountEditor') },
      ]}
    />
  );
}

function RecordLinks(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Your books">
      <ActionList
        actions={[
          { label: 'Expenses', icon: ReceiptText, onPress: () => navigate('Expenses') },
          { label: 'Vendors', icon: Store, onPress: () => navigate('Vendors') },
          { label: 'Categories', icon: Tags, onPress: () => navigate('Categories') },
          { label: 'Starting balances', icon: BookOpen, onPress: () => navigate('StartingBalances') },
        ]}
      />
    </Section>
  );
}

function ProcessorRow({ balanceCents }: { balanceCents: number }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      title="Stripe"
      subtitle="Not in the bank yet"
      leading={<IconTile icon={JOURNAL_RECORD_ICONS.processor_transaction} />}
      trailing={<RowValue value={formatCents(balanceCents)} />}
      onPress={() => navigate('ProcessorActivity')}
    />
  );
}

export function BankSection({ sectionControl }: { sectionControl: ReactNode }): ReactNode {
  const { communityName } = useMembership();
  const query = useEndpointQuery(endpoints.getBankOverview, {});
  const closedThrough = query.data?.closedThrough;
  const header = (
    <>
      <TabHeader
        caption={closedThrough ? `Closed through ${formatDate(closedThrough, 'month')}` : communityName}
        title="Money"
        action={query.data?.startDate ? <BankMenu /> : undefined}
      />
      {sectionControl}
    </>
  );
  return (
    <QueryScreen query={query} subject="your accounts" header={header} skeleton={<DashboardSkeleton />}>
      {(overview) =>
        overview.startDate === null ? (
          <AccountingIntroduction />
        ) : (
          <>
            <BalanceHistoryCard history={overview.history} />
            <RowGroup>
              {overview.bankAccounts.map((bankAccount) => (
                <BankAccountRow key={bankAccount.id} bankAccount={bankAccount} />
              ))}
              {overview.processor && <ProcessorRow balanceCents={overview.processor.balanceCents} />}
            </RowGroup>
            <BankTasks overview={overview} />
            <RecordLinks />
          </>
        )
      }
    </QueryScreen>
  );
}
