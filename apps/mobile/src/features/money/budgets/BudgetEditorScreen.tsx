import {
  endpoints,
  formatCount,
  formatPercentage,
  getAnnualDuesCents,
  getBudgetTotals,
  groupProposedDues,
  listDuesAllocationMethods,
  MONTHS_PER_YEAR,
  parseBasisPoints,
  proposeDues,
  summarizeShares,
  type Budget,
  type CategoryType,
  type GlAccount,
} from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointQuery } from '../../../api/hooks';
import { CategoryList } from '../../../components/accounting/CategoryField';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { ShareWarning } from '../../../components/units/shares';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, ChoiceField, Footnote, NumberField, Section, TextButton, VStack } from '../../../ui';
import { ALLOCATION_METHOD_LABELS, describeProposedDues, DUES_RULE_OPTIONS } from './budget-text';
import {
  isRelativeRule,
  listEditableCategories,
  RESERVES_KEY,
  toBudgetDraft,
  type BudgetValues,
  type DuesRule,
} from './budget-values';
import { BudgetAmountField } from './BudgetAmountField';
import { BudgetTotalRows, ProposedDuesList } from './BudgetFigures';
import { addEmptyCategory, useBudgetForm, type BudgetForm } from './use-budget-form';

interface EditorProps {
  form: BudgetForm;
  budget: Budget;
}

function describeStartingPoint({ status, history: { monthCount } }: Budget): string {
  if (status !== 'new' || monthCount === 0) {
    return 'Enter each amount for the whole year.';
  }
  return monthCount === MONTHS_PER_YEAR
    ? 'These amounts come from the last twelve months. Change what will be different.'
    : `These amounts come from ${formatCount(monthCount, 'month')}, scaled to a year. Check the bills that don't come every month.`;
}

interface ShownCategories {
  /** Those with an amount or a history, and then those that the user added, in that order. */
  categories: GlAccount[];
  addedIds: string[];
  addCategory: (id: string) => void;
}

function useShownCategories(
  { form, budget }: EditorProps,
  amounts: BudgetValues['amounts'],
): ShownCategories {
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const shownIds = [
    ...[...budget.lines, ...budget.history.lines].map((line) => line.glAccountId),
    ...addedIds,
  ];
  const categories = listEditableCategories(budget)
    .filter(({ id }) => id in amounts && (amounts[id] !== null || shownIds.includes(id)))
    .sort((first, second) => addedIds.indexOf(first.id) - addedIds.indexOf(second.id));

  function addCategory(id: string): void {
    if (!(id in amounts)) {
      addEmptyCategory(form, id);
    }
    setAddedIds([...addedIds, id]);
  }

  return { categories, addedIds, addCategory };
}

interface CategoryAmountFieldsProps extends EditorProps {
  shownCategories: ShownCategories;
  type: CategoryType;
}

function CategoryAmountFields({
  form,
  budget: { history },
  shownCategories,
  type,
}: CategoryAmountFieldsProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const categories = shownCategories.categories.filter((category) => category.type === type);

  function addCategory(id: string): void {
    shownCategories.addCategory(id);
    setIsAdding(false);
  }

  function getNextAction(index: number): (() => void) | undefined {
    const nextKey = categories[index + 1]?.id ?? (type === 'expense' ? RESERVES_KEY : undefined);
    return nextKey === undefined ? undefined : () => form.setFocus(`amounts.${nextKey}`);
  }

  return (
    <VStack gap="lg">
      {categories.map(({ id, name }, index) => (
        <BudgetAmountField
          key={id}
          control={form.control}
          lineKey={id}
          label={name}
          history={{
            monthCount: history.monthCount,
            amountCents: history.lines.find((line) => line.glAccountId === id)?.amountCents ?? 0,
          }}
          autoFocus={id === shownCategories.addedIds.at(-1)}
          onNext={getNextAction(index)}
        />
      ))}
      {isAdding ? (
        <VStack gap="sm">
          <CategoryList type={type} value="" onSelect={addCategory} />
          <TextButton label="Close the list" onPress={() => setIsAdding(false)} />
        </VStack>
      ) : (
        <Button
          label={type === 'expense' ? 'Add spending' : 'Add income'}
          icon={Plus}
          variant="secondary"
          onPress={() => setIsAdding(true)}
        />
      )}
    </VStack>
  );
}

function DuesRuleFields({ form: { control }, budget, rule }: EditorProps & { rule: DuesRule }): ReactNode {
  const methods = listDuesAllocationMethods(budget.units);
  const hasDues = getAnnualDuesCents(budget) > 0;
  return (
    <>
      <ChoiceField
        control={control}
        name="dues.type"
        label="Dues should"
        options={DUES_RULE_OPTIONS.filter(({ value }) => hasDues || !isRelativeRule({ type: value }))}
      />
      {rule.type === 'increase' && (
        <NumberField
          control={control}
          name="dues.basisPoints"
          label="Percent increase"
          placeholder="Such as 5%"
          inputMode="decimal"
          parseText={parseBasisPoints}
          formatValue={formatPercentage}
          selectTextOnFocus
        />
      )}
      {rule.type === 'total' && (
        <AmountField control={control} name="dues.totalCents" label="Dues of all homes, for the year" />
      )}
      {methods.length > 1 && !isRelativeRule(rule) && (
        <ChoiceField
          control={control}
          name="allocationMethod"
          label="Split them"
          options={methods.map((value) => ({ value, label: ALLOCATION_METHOD_LABELS[value] }))}
        />
      )}
    </>
  );
}

function BudgetEditor({ budget }: { budget: Budget }): ReactNode {
  const { units, billingPeriodMonths, history } = budget;
  const form = useBudgetForm(budget);
  const { control } = form;
  const [amounts, months, dues, allocationMethod] = useWatch({
    control,
    name: ['amounts', 'months', 'dues', 'allocationMethod'],
  });
  const draft = toBudgetDraft(budget, { amounts, months, dues, allocationMethod });
  const { units: proposedUnits, billedDuesCents } = proposeDues(budget, draft);
  const totals = getBudgetTotals({ ...draft, billedDuesCents });
  const groups = groupProposedDues(proposedUnits);
  const shownCategories = useShownCategories({ form, budget }, amounts);
  return (
    <FormScreen
      form={form}
      submitLabel="Save draft"
      submitNote={describeProposedDues(groups, billingPeriodMonths)}
    >
      <Footnote>{describeStartingPoint(budget)}</Footnote>
      <Section title="Spending">
        <CategoryAmountFields form={form} budget={budget} shownCategories={shownCategories} type="expense" />
      </Section>
      <Section title="Reserves">
        <BudgetAmountField
          control={control}
          lineKey={RESERVES_KEY}
          label="Move to reserves"
          hint="What you save for big repairs."
          history={{ monthCount: history.monthCount, amountCents: history.reserveContributionCents }}
        />
      </Section>
      <Section title="Income besides dues">
        <CategoryAmountFields form={form} budget={budget} shownCategories={shownCategories} type="income" />
      </Section>
      <Section title="Dues">
        <VStack gap="lg">
          <DuesRuleFields form={form} budget={budget} rule={dues} />
          {draft.allocationMethod === 'share' && (
            <ShareWarning shares={summarizeShares(units.map((unit) => unit.assessmentShare))} />
          )}
          <ProposedDuesList groups={groups} billingPeriodMonths={billingPeriodMonths} />
        </VStack>
      </Section>
      <Section title="The year">
        <BudgetTotalRows totals={totals} />
      </Section>
    </FormScreen>
  );
}

export function BudgetEditorScreen({ route }: ScreenProps<'BudgetEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getBudget, { fiscalYear: String(route.params.fiscalYear) });
  return (
    <QueryGate query={query} subject="the budget">
      {(budget) => <BudgetEditor budget={budget} />}
    </QueryGate>
  );
}
