import {
  ALL_MONTHS,
  formatMonthNumber,
  formatWholeDollars,
  listFiscalMonths,
  MONTHS_PER_YEAR,
  roundToDollars,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AmountField } from '../../../components/forms/AmountField';
import { useMembership } from '../../../session/contexts';
import {
  Card,
  createThemedStyles,
  HStack,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  VStack,
  type Action,
  type NumberFieldProps,
} from '../../../ui';
import { formatSpread } from './budget-text';
import type { BudgetValues } from './budget-values';
import type { BudgetForm } from './use-budget-form';

interface MonthGridProps {
  label: string;
  months: number[];
  onChange: (months: number[]) => void;
}

/** From "All year", a tap chooses that month alone. Removing the last month returns to all of them. */
function toggleMonth(months: number[], toggledMonth: number): number[] {
  if (months.length === MONTHS_PER_YEAR) {
    return [toggledMonth];
  }
  const newMonths = ALL_MONTHS.filter((month) => months.includes(month) !== (month === toggledMonth));
  return newMonths.length === 0 ? ALL_MONTHS : newMonths;
}

function MonthOption({
  label,
  isSelected,
  width,
  onPress,
}: Action & { isSelected: boolean; width: `${number}%` }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { width }, isSelected && styles.selectedOption]}
    >
      <Text align="center" weight="medium" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

function MonthGrid({ label, months, onChange }: MonthGridProps): ReactNode {
  const { fiscalYearStartMonth } = useMembership();
  const monthWidth = useIsLargeText() ? '45%' : '21%';
  const isAllYear = months.length === MONTHS_PER_YEAR;
  return (
    <Card role="group" aria-label={`Months of ${label}`}>
      <Text variant="caption" color="textMuted">
        Spread the amount evenly over
      </Text>
      <MonthOption
        label="All year"
        width="100%"
        isSelected={isAllYear}
        onPress={() => onChange(ALL_MONTHS)}
      />
      <HStack gap="sm" canWrap>
        {listFiscalMonths(fiscalYearStartMonth).map((month) => (
          <MonthOption
            key={month}
            width={monthWidth}
            label={formatMonthNumber(month, 'shortMonth')}
            isSelected={!isAllYear && months.includes(month)}
            onPress={() => onChange(toggleMonth(months, month))}
          />
        ))}
      </HStack>
    </Card>
  );
}

interface BudgetAmountFieldProps extends Pick<
  NumberFieldProps<BudgetValues>,
  'label' | 'hint' | 'autoFocus' | 'onNext'
> {
  control: BudgetForm['control'];
  /** The key in `amounts` and `months`. */
  lineKey: string;
  /** The line's actual amount in the latest months. */
  history: { monthCount: number; amountCents: number };
}

/** Returns undefined when there is no amount, or when it would only repeat `budgetCents`. */
function describeHistory(
  { monthCount, amountCents }: BudgetAmountFieldProps['history'],
  budgetCents: number | null,
): string | undefined {
  if (amountCents === 0 || roundToDollars(amountCents) === budgetCents) {
    return undefined;
  }
  return `${formatWholeDollars(amountCents)} ${monthCount === 1 ? 'last month' : `in the last ${monthCount} months`}`;
}

/** An amount for the year, with the months over which it is spread. */
export function BudgetAmountField({
  control,
  lineKey,
  history,
  hint,
  ...inputProps
}: BudgetAmountFieldProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { value: months, onChange } = useController({ control, name: `months.${lineKey}` }).field;
  const budgetCents = useWatch({ control, name: `amounts.${lineKey}` });
  const [isOpen, setIsOpen] = useState(false);

  function toggleGrid(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const spreadButton = (
    <Touchable
      aria-label={`Months of ${inputProps.label}, ${formatSpread(months)}`}
      aria-expanded={isOpen}
      onPress={toggleGrid}
      style={styles.spreadButton}
    >
      <Text variant="caption" weight="semibold" color="primary">
        {formatSpread(months)}
      </Text>
      <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="primary" size={sizes.smallIcon} />
    </Touchable>
  );
  return (
    <VStack gap="sm">
      <AmountField
        control={control}
        name={`amounts.${lineKey}`}
        hint={describeHistory(history, budgetCents) ?? hint}
        trailing={isLargeText ? undefined : spreadButton}
        {...inputProps}
      />
      {isLargeText && spreadButton}
      {isOpen && <MonthGrid label={inputProps.label} months={months} onChange={onChange} />}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  spreadButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  option: {
    flexGrow: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
