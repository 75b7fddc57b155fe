import {
  CATEGORY_TYPES,
  endpoints,
  formatCents,
  idField,
  payeeNameField,
  sumCents,
  type AccountingSetup,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { SubmitForm } from '../../../components/forms/use-submit-form';

const totalField = v.nullable(
  v.unwrap(endpoints.updateAccountingSetup.request.entries.reserveTransferCents),
  0,
);

const categoryTotalsField = v.array(v.object({ glAccountId: idField, amountCents: totalField }));

const formSchema = v.object({
  operatingTotals: categoryTotalsField,
  reserveTotals: categoryTotalsField,
  reserveTransferCents: totalField,
  vendorTotals: v.array(v.object({ payeeName: payeeNameField, amountCents: totalField })),
});

type TotalsInput = v.InferInput<typeof formSchema>;
export type PriorTotalsForm = SubmitForm<TotalsInput, v.InferOutput<typeof formSchema>>;

/** `operatingTotals` has an item for every category in use, income first. */
function getFormValues({
  glAccounts,
  categoryTotals,
  reserveTransferCents,
  vendorTotals,
}: AccountingSetup): TotalsInput {
  const operatingTotals = categoryTotals.filter(({ fund }) => fund === 'operating');
  const savedCents = new Map(operatingTotals.map((total) => [total.glAccountId, total.amountCents]));
  const categories = CATEGORY_TYPES.flatMap((type) =>
    glAccounts.filter((category) => category.type === type),
  );
  return {
    operatingTotals: categories
      .filter(({ id, isArchived }) => !isArchived || savedCents.has(id))
      .map(({ id }) => ({
        glAccountId: id,
        amountCents: savedCents.get(id) ?? null,
      })),
    reserveTotals: categoryTotals.filter(({ fund }) => fund === 'reserve'),
    reserveTransferCents: reserveTransferCents || null,
    vendorTotals,
  };
}

function formatTotals(totals: { amountCents: number | null }[]): string {
  return `${formatCents(sumCents(totals.map((total) => total.amountCents ?? 0)))} in all`;
}

export function usePriorTotalsForm(setup: AccountingSetup): PriorTotalsForm {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateSetup = useEndpointMutation(endpoints.updateAccountingSetup);
  const getSetup = useEndpointCall(endpoints.getAccountingSetup);
  return useEditorForm({
    schema: formSchema,
    record: setup,
    fetchRecord: () => getSetup({}),
    getFormValues,
    fields: {
      operatingTotals: { label: 'Operating fund', formatValue: formatTotals },
      reserveTotals: { label: 'Reserve fund', formatValue: formatTotals },
      reserveTransferCents: { label: 'Moved to reserves', formatValue: formatCents },
      vendorTotals: { label: 'Vendors', formatValue: formatTotals },
    },
    async onSubmit({ operatingTotals, reserveTotals, ...values }, baseRevision) {
      const categoryTotals = [
        ...operatingTotals.map((total) => ({ ...total, fund: 'operating' as const })),
        ...reserveTotals.map((total) => ({ ...total, fund: 'reserve' as const })),
      ].filter((total) => total.amountCents > 0);
      await updateSetup({ ...values, categoryTotals, baseRevision });
      showSuccess('Totals saved.');
      navigation.goBack();
    },
  });
}
