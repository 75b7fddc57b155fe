import {
  addCalendarDays,
  BANK_ACCOUNT_TYPE_LABELS,
  BANK_ACCOUNT_TYPES,
  bankAmountField,
  bankBalanceField,
  formatDate,
  parseCents,
  type AccountingSetup,
  type BankAccountType,
  type CalendarDate,
} from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { useMembership } from '../../session/contexts';
import {
  Banner,
  ChoiceField,
  type ChoiceOption,
  type ControlledFieldProps,
  type NumberFieldProps,
} from '../../ui';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { useIsNarrowScreen } from '../screens/use-is-narrow-screen';

/** Two names of this length fit side by side. */
const MAX_SHORT_NAME_LENGTH = 14;

const MINUS_SIGN_PATTERN = /^\s*[-−–]/;

/** An amount that a form can start without. */
export const amountDraftField = v.pipe(
  v.nullable(v.number('Enter an amount, like 200.00.')),
  bankAmountField,
);

/** A bank balance that a form can start without. */
export const balanceDraftField = v.pipe(
  v.nullable(v.number('Enter an amount, like 200.00.')),
  bankBalanceField,
);

export function getBankAccountName({ bankAccounts }: AccountingSetup, bankAccountId: string): string {
  return bankAccounts.find(({ id }) => id === bankAccountId)?.name ?? 'A new account';
}

export function getMainBankAccountId({ bankAccounts }: AccountingSetup): string {
  return bankAccounts[0]?.id ?? '';
}

function parseBalanceCents(text: string): number | null {
  const cents = parseCents(text.replace(MINUS_SIGN_PATTERN, ''));
  return cents && MINUS_SIGN_PATTERN.test(text) ? -cents : cents;
}

/** Like `AmountField`, with a keyboard that has a minus sign for an overdrawn account. */
export function BalanceField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <AmountField inputMode={undefined} keyboardType={keyboardType} parseText={parseBalanceCents} {...props} />
  );
}

const BANK_ACCOUNT_TYPE_OPTIONS: ChoiceOption<BankAccountType>[] = BANK_ACCOUNT_TYPES.map((value) => ({
  value,
  label: BANK_ACCOUNT_TYPE_LABELS[value],
}));

export function BankAccountTypeField<Values extends FieldValues>(
  props: Pick<ControlledFieldProps<Values, ChoiceOption['value']>, 'control' | 'name'>,
): ReactNode {
  const columnCount = useIsNarrowScreen() ? 2 : 3;
  return (
    <ChoiceField label="Type" options={BANK_ACCOUNT_TYPE_OPTIONS} columnCount={columnCount} {...props} />
  );
}

interface BankFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values, string> {
  setup: AccountingSetup;
}

/** Offers the open bank accounts, and a closed one only if it is already chosen. */
export function BankAccountField<Values extends FieldValues>({
  setup,
  ...props
}: ControlledFieldProps<Values, ChoiceOption['value']> & {
  setup: AccountingSetup;
  onSelect?: () => void;
}): ReactNode {
  const selectedId: unknown = useWatch({ control: props.control, name: props.name });
  const options = setup.bankAccounts
    .filter(({ id, closedOn }) => closedOn === null || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const hasLongName = options.some(({ label }) => label.length > MAX_SHORT_NAME_LENGTH);
  return <ChoiceField options={options} columnCount={hasLongName ? 1 : 2} {...props} />;
}

/** The day on which money moved. It says so when that month is closed. */
export function BankDateField<Values extends FieldValues>({
  setup: { closedThrough },
  hint,
  ...props
}: BankFieldProps<Values>): ReactNode {
  const { today } = useMembership();
  const date: CalendarDate = useWatch({ control: props.control, name: props.name });
  const closedHint =
    closedThrough !== null && date <= closedThrough
      ? `That month is closed, so changes count on ${formatDate(addCalendarDays(closedThrough, 1), 'medium')}.`
      : undefined;
  return <DateField maximumDate={today} hint={closedHint ?? hint} {...props} />;
}

/** Says what must be undone before a matched or reconciled record can change. */
export function LockBanner({ lockMessage }: { lockMessage: string | null | undefined }): ReactNode {
  return lockMessage ? (
    <Banner tone="info" icon={Lock} title="The bank has confirmed this." message={lockMessage} />
  ) : null;
}
