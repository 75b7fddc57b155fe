import {
  endpoints,
  formatCents,
  formatDate,
  getOpeningDate,
  joinDetails,
  type AccountingSetup,
  type OpeningBalances,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { BalanceField, getBankAccountName } from '../../../components/accounting/bank-fields';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { Banner, Footnote, IconTile, Row, RowGroup, Section, VStack } from '../../../ui';
import { FirstMonthField, formatMonthStart, OpeningPayments } from './setup-fields';

const formSchema = v.required(
  v.pick(endpoints.updateAccountingSetup.request, ['startDate', 'openingBalances', 'undepositedPaymentIds']),
);

function getFormValues(setup: AccountingSetup): v.InferInput<typeof formSchema> {
  const savedCents = new Map(
    setup.openingBalances.map((balance) => [balance.bankAccountId, balance.balanceCents]),
  );
  return {
    startDate: setup.startDate,
    openingBalances: setup.bankAccounts.map(({ id }) => ({
      bankAccountId: id,
      balanceCents: savedCents.get(id) ?? 0,
    })),
    undepositedPaymentIds: setup.undepositedPaymentIds,
  };
}

function StartingBalancesForm({ setup }: { setup: AccountingSetup }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateSetup = useEndpointMutation(endpoints.updateAccountingSetup);
  const getSetup = useEndpointCall(endpoints.getAccountingSetup);
  const formatBalanceLine = ({ bankAccountId, balanceCents }: OpeningBalances[number]): string =>
    joinDetails([getBankAccountName(setup, bankAccountId), formatCents(balanceCents)]);
  const form = useEditorForm({
    schema: formSchema,
    record: setup,
    fetchRecord: () => getSetup({}),
    getFormValues,
    fields: {
      startDate: { label: 'First month', formatValue: formatMonthStart },
      openingBalances: {
        label: 'Balances',
        formatValue: (balances) => balances.map(formatBalanceLine).join('\n'),
      },
      undepositedPaymentIds: { label: 'Payments you received', formatValue: (ids) => `${ids.length} ticked` },
    },
    async onSubmit(values, baseRevision) {
      await updateSetup({ ...values, baseRevision });
      showSuccess('Starting balances saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const [startDate, balances, selectedIds] = useWatch({
    control,
    name: ['startDate', 'openingBalances', 'undepositedPaymentIds'],
  });
  const proposalQuery = useEndpointQuery(endpoints.getAccountingProposal, { startDate });

  return (
    <FormScreen form={form} submitLabel="Save balances">
      {setup.closedThrough === null ? (
        <FirstMonthField
          control={control}
          name="startDate"
          hint="If you change it, change the balances to match."
        />
      ) : (
        <Banner
          tone="info"
          icon={Lock}
          title={`${formatMonthStart(setup.startDate)} is closed.`}
          message="Changes count in the first open month."
        />
      )}
      <Section title={`In the bank on ${formatDate(getOpeningDate(startDate), 'medium')}`}>
        <VStack gap="lg">
          {balances.map(({ bankAccountId }, index) => (
            <BalanceField
              key={bankAccountId}
              control={control}
              name={`openingBalances.${index}.balanceCents`}
              label={getBankAccountName(setup, bankAccountId)}
            />
          ))}
        </VStack>
        <Footnote>
          Missed a check that nobody had cashed by then? Add it as an expense, with the date you wrote it.
        </Footnote>
      </Section>
      <RowGroup>
        <Row
          title="Totals so far"
          subtitle="From before your books began"
          leading={<IconTile icon={CalendarRange} />}
          onPress={() => navigation.navigate('PriorTotals')}
        />
      </RowGroup>
      <OpeningPayments
        query={proposalQuery}
        startDate={startDate}
        selectedIds={selectedIds}
        onChange={(ids) => form.setValue('undepositedPaymentIds', ids, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

export function StartingBalancesScreen(): ReactNode {
  return <AccountingGate>{(setup) => <StartingBalancesForm setup={setup} />}</AccountingGate>;
}
