import {
  ALL_MONTHS,
  endpoints,
  formatCents,
  formatMonthNumber,
  formatPercentage,
  type Budget,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { RecordFields } from '../../../components/forms/use-record-merge';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { getOptionLabel } from '../../../ui';
import { ALLOCATION_METHOD_LABELS, DUES_RULE_OPTIONS } from './budget-text';
import {
  budgetFormSchema,
  getBudgetValues,
  listEditableCategories,
  RESERVES_KEY,
  toBudgetDraft,
  type BudgetValues,
  type DuesRule,
} from './budget-values';

export type BudgetForm = SubmitForm<BudgetValues, BudgetValues>;

function formatDuesRule(rule: DuesRule): string {
  switch (rule.type) {
    case 'increase':
      return `Go up by ${formatPercentage(rule.basisPoints)}`;
    case 'total':
      return `${formatCents(rule.totalCents)} a year`;
    default:
      return getOptionLabel(DUES_RULE_OPTIONS, rule.type);
  }
}

/** Each category merges on its own, so two people can work on different lines. */
function describeFields(budget: Budget): RecordFields<BudgetValues> {
  const fields: RecordFields<BudgetValues> = {
    dues: { label: 'Dues', formatValue: formatDuesRule },
    allocationMethod: { label: 'Split', formatValue: (method) => ALLOCATION_METHOD_LABELS[method] },
  };
  for (const { id, name } of [
    ...listEditableCategories(budget),
    { id: RESERVES_KEY, name: 'Move to reserves' },
  ]) {
    fields[`amounts.${id}`] = { label: name, formatValue: formatCents };
    fields[`months.${id}`] = {
      label: `${name}: months`,
      formatValue: (months) => months.map((month) => formatMonthNumber(month, 'shortMonth')).join(', '),
    };
  }
  return fields;
}

/** For a category that was created after `form` opened. The merge's base gets it too, so that it is no conflict. */
export function addEmptyCategory({ setValue, recordMerge }: BudgetForm, id: string): void {
  setValue(`months.${id}`, ALL_MONTHS);
  setValue(`amounts.${id}`, null);
  if (recordMerge !== undefined) {
    const { revision, values } = recordMerge.getBase();
    const amounts = { ...values.amounts, [id]: null };
    const months = { ...values.months, [id]: ALL_MONTHS };
    recordMerge.setBase({ revision, values: { ...values, amounts, months } });
  }
}

export function useBudgetForm(budget: Budget): BudgetForm {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const saveBudget = useEndpointMutation(endpoints.saveBudget);
  const getBudget = useEndpointCall(endpoints.getBudget);
  const fiscalYear = String(budget.fiscalYear);
  const form = useEditorForm({
    schema: budgetFormSchema,
    record: budget,
    fetchRecord: () => getBudget({ fiscalYear }),
    getFormValues: getBudgetValues,
    fields: describeFields,
    async onSubmit(values, baseRevision) {
      // After a merge, `values` can have a category that `budget` does not have yet.
      const latestBudget = await getBudget({ fiscalYear });
      await saveBudget({ ...toBudgetDraft(latestBudget, values), fiscalYear, baseRevision });
      showSuccess('Draft saved.');
      navigation.dispatch(StackActions.popTo('Budget', { fiscalYear: budget.fiscalYear }));
    },
  });

  // An unsaved budget has no revision that `useEditorForm` could follow when the cached one is refreshed.
  const followUnsavedBudget = useEffectEvent((unsavedBudget: Budget) => {
    if (isEqual(form.getValues(), form.recordMerge?.getBase().values)) {
      const values = getBudgetValues(unsavedBudget);
      form.recordMerge?.setBase({ revision: unsavedBudget.revision, values });
      form.reset(values, { keepDirtyValues: false });
    }
  });
  useEffect(() => {
    if (budget.status === 'new') {
      followUnsavedBudget(budget);
    }
  }, [budget]);
  return form;
}
