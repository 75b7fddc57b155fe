import type { BankColumnField } from '@hoa/contract';
import type { Cell } from '../../../../spreadsheets/sheet';

const MAX_HEADER_LENGTH = 60;

const PREFIX = '(transaction|trans|tran|txn)?';
const NUMBER = '(number|num|nbr|no|id)?';
const CURRENCY = '(usd|inusd)?';

/** Patterns match a header's letters only. Each field goes to the first column that its earliest pattern matches. */
const HEADER_PATTERNS = (
  [
    ['date', '(post|posted|posting|cleared|settlement)(date|on)|date(posted|cleared)'],
    ['date', `${PREFIX}date(time|utc)?|(effective|activity|processed|process|entry|value)date`],
    [
      'direction',
      `${PREFIX}(creditdebit|debitcredit|creditordebit|debitorcredit|crdr|drcr|dc|inout|inorout)(indicator|flag|code)?`,
    ],
    [
      'money_out',
      `(amount)?(debits?|withdrawals?|payments?|checks?and|charges|(money|paid)?out|outflow|spent|subtractions)+(amount|amt)?${CURRENCY}`,
    ],
    [
      'money_in',
      `(amount)?(credits?|deposits?(and)?|(money|paid)?in|inflow|received|additions)+(amount|amt)?${CURRENCY}`,
    ],
    ['amount', `${PREFIX}(net|posted)?(amount|amt)${CURRENCY}`],
    ['balance', `(account|running|ledger|ending|daily|posted|current|new)*(balance|bal)${CURRENCY}`],
    ['check_number', `(check|cheque|chk|ck|draft)(orslip|serial|ref|reference)?${NUMBER}|serial${NUMBER}`],
    ['status', `${PREFIX}(posting)?status`],
    ['account_number', `(account|acct)${NUMBER}`],
    ['description', `${PREFIX}(full)?(description|desc)`],
    ['description', '(payee|merchant)(name)?|name|narrative|originaldescription'],
    ['description', `${PREFIX}details?|transaction|activity|memo`],
  ] satisfies [BankColumnField, string][]
).map(([field, source]) => ({ field, pattern: new RegExp(`^(${source})$`) }));

export function getHeaderLetters(header: Cell): string {
  return String(header)
    .slice(0, MAX_HEADER_LENGTH)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** Returns the field that each of `headers` names. No field is given to two columns. */
export function mapHeaders(headers: Cell[]): BankColumnField[] {
  const headerLetters = headers.map(getHeaderLetters);
  const fields = headers.map((): BankColumnField => 'ignored');
  for (const { field, pattern } of HEADER_PATTERNS) {
    const columnIndex = headerLetters.findIndex(
      (letters, index) => fields[index] === 'ignored' && pattern.test(letters),
    );
    if (columnIndex >= 0 && !fields.includes(field)) {
      fields[columnIndex] = field;
    }
  }
  return fields;
}

export function countHeaders(cells: Cell[]): number {
  return mapHeaders(cells).filter((field) => field !== 'ignored').length;
}
