import { endpoints, formatDate } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ExpenseRow } from '../../../components/accounting/ExpenseRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState, SearchField, TitleBlock } from '../../../ui';

export function ExpensesScreen({ navigation, route }: ScreenProps<'Expenses'>): ReactNode {
  const request = route.params?.request;
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listExpenses, { search, requestId: request?.id });
  const hasNoExpenses = search === '' && query.data?.[0].items.length === 0;
  const template = request && { request, payeeName: request.assignee ?? '' };
  return (
    <ListScreen
      query={query}
      subject="the expenses"
      header={request && <TitleBlock title={request.title} subtitle="Only the board sees what this cost." />}
      toolbar={
        !request &&
        !hasNoExpenses && <SearchField label="Name, amount or check number" onSearch={setSearch} />
      }
      getSectionTitle={(expense) => formatDate(expense.paidOn, 'monthYear')}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      emptyState={
        hasNoExpenses ? (
          <EmptyState
            icon={ReceiptText}
            title="No expenses yet."
            message="Add each bill when you pay it, with a photo of its receipt."
          />
        ) : (
          <NoMatches search={search} />
        )
      }
      footer={
        query.data && (
          <Button
            label="Add an expense"
            icon={Plus}
            onPress={() => navigation.navigate('ExpenseEditor', { template })}
          />
        )
      }
    />
  );
}
