import { endpoints, formatCents, formatPaymentMethod, type Expense } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { BankRecordScreen } from '../../../components/accounting/BankRecordScreen';
import { describeCategories } from '../../../components/accounting/ExpenseRow';
import { AttachmentList } from '../../../components/files/attachments';
import type { ScreenProps } from '../../../navigation/stack';
import { DetailRow, getOptionLabel, IconTile, Row, RowGroup, Section } from '../../../ui';
import { EXPENSE_METHOD_OPTIONS, PURPOSE_OPTIONS } from './use-expense-form';

function formatMethod({ paymentMethod, checkNumber }: Expense): string {
  return checkNumber === null
    ? getOptionLabel(EXPENSE_METHOD_OPTIONS, paymentMethod)
    : formatPaymentMethod('check', checkNumber);
}

function ExpenseSections({ expense }: { expense: Expense }): ReactNode {
  const navigation = useNavigation();
  const { lines, attachments, request, vendorId } = expense;
  return (
    <>
      {lines.length > 1 && (
        <Section title="Split between">
          <RowGroup>
            {lines.map(({ name, amountCents }, index) => (
              <DetailRow key={index} label={name} value={formatCents(amountCents)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {attachments.length > 0 && (
        <Section title="Receipts">
          <AttachmentList attachments={attachments} />
        </Section>
      )}
      <Section title="Related">
        <RowGroup>
          <Row
            title={expense.payeeName}
            subtitle="Vendor"
            leading={<IconTile icon={Store} />}
            onPress={() => navigation.navigate('Vendor', { vendorId })}
          />
          {request && (
            <Row
              title={request.title}
              subtitle="The request that this paid for"
              leading={<IconTile icon={Wrench} />}
              onPress={() => navigation.navigate('Request', { requestId: request.id })}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

export function ExpenseScreen({ navigation, route }: ScreenProps<'Expense'>): ReactNode {
  const query = useEndpointQuery(endpoints.getExpense, route.params);
  return (
    <BankRecordScreen
      query={query}
      recordType="expense"
      getSummary={(expense) => ({
        title: expense.payeeName,
        subtitle: describeCategories(expense),
        date: expense.paidOn,
      })}
      onEdit={(record) => navigation.navigate('ExpenseEditor', { record })}
      onCopy={(expense) =>
        navigation.navigate('ExpenseEditor', { template: { ...expense, attachments: [] } })
      }
      renderDetails={(expense) => [
        <DetailRow key="account" label="Paid from" value={expense.bankAccountName} />,
        <DetailRow key="method" label="Paid by" value={formatMethod(expense)} />,
        <DetailRow key="purpose" label="Paid for" value={getOptionLabel(PURPOSE_OPTIONS, expense.purpose)} />,
      ]}
      renderSections={(expense) => <ExpenseSections expense={expense} />}
    />
  );
}
