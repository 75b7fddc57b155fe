import {
  BANK_ACCOUNT_TYPE_LABELS,
  FUND_LABELS,
  FUNDS,
  joinDetails,
  type BankAccount,
  type Fund,
} from '@hoa/contract';
import type { ChoiceOption } from '../../ui';

export const FUND_OPTIONS: ChoiceOption<Fund>[] = FUNDS.map((value) => ({
  value,
  label: FUND_LABELS[value],
}));

export const FUND_HINT = 'Operating pays the everyday bills. Reserve is saved for big repairs.';

export const LAST_FOUR_DIGITS_INPUT = {
  label: 'Last four digits',
  inputMode: 'numeric',
  isOptional: true,
} as const;

/** Formats `Checking · 4821`. */
export function describeBankAccount({
  type,
  lastFourDigits,
}: Pick<BankAccount, 'type' | 'lastFourDigits'>): string {
  return joinDetails([BANK_ACCOUNT_TYPE_LABELS[type], lastFourDigits]);
}
