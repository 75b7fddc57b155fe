import {
  ALL_MONTHS,
  endpoints,
  formatDateRange,
  formatFiscalMonths,
  formatMonthNumber,
  getFiscalYear,
  getFiscalYearRange,
  monthNumberField,
  type Community,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, Footnote, TitleBlock } from '../../../ui';

const formSchema = v.object({ fiscalYearStartMonth: monthNumberField });

const MONTH_OPTIONS = ALL_MONTHS.map((value) => ({ value, label: formatMonthNumber(value, 'shortMonth') }));

function FiscalYearForm({ community }: { community: Community }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const updateCommunity = useEndpointMutation(endpoints.updateCommunity);
  const getCommunity = useEndpointCall(endpoints.getCommunity);
  const form = useEditorForm({
    schema: formSchema,
    record: community,
    fetchRecord: () => getCommunity({}),
    getFormValues: ({ fiscalYearStartMonth }) => ({ fiscalYearStartMonth }),
    fields: { fiscalYearStartMonth: { label: 'Fiscal year', formatValue: formatFiscalMonths } },
    async onSubmit(values, baseRevision) {
      await updateCommunity({ ...values, baseRevision });
      showSuccess('Fiscal year saved.');
      navigation.goBack();
    },
  });
  const startMonth = useWatch({ control: form.control, name: 'fiscalYearStartMonth' });
  const fiscalYear = getFiscalYear(today, startMonth);
  return (
    <FormScreen form={form} submitLabel="Save fiscal year">
      <TitleBlock
        title={formatFiscalMonths(startMonth)}
        subtitle={`${fiscalYear} runs ${formatDateRange(getFiscalYearRange(fiscalYear, startMonth))}`}
      />
      <ChoiceField
        control={form.control}
        name="fiscalYearStartMonth"
        label="The year starts in"
        hint="Your bylaws or your last tax return say which."
        options={MONTH_OPTIONS}
        columnCount={3}
      />
      <Footnote>
        Adopted budgets keep their dates. Any totals from before your books began must start in this month.
      </Footnote>
    </FormScreen>
  );
}

export function FiscalYearScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getCommunity, {});
  return (
    <QueryGate query={query} subject="the fiscal year">
      {(community) => <FiscalYearForm community={community} />}
    </QueryGate>
  );
}
