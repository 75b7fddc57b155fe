import { normalizeText, type BankLine, type PaymentMethod } from '@hoa/contract';

const KEY_WORD_COUNT = 2;
const MIN_SHARED_WORD_LENGTH = 4;

/** Words that banks and company names add, which do not tell one payee or payer from another. */
const GENERIC_WORDS = new Set(
  `ach acct account adjustment analysis and at atm auth authorized auto autopay back bank banking bill billpay branch
  business by card cash cashed ccd charge chargeback charges check checkcard checking checks chg chk ck cleared co com
  company conf confirmation corp counter cr crd credit date db dbt dda debit dep deposit deposited des desc descr direct
  download dr draft eft electronic entry external fee fees for from funds hoa id in inc inclearing ind indn internet
  item llc ltd made maintenance memo mobile monthly name no nsf number of on online orig overdraft paid paper pay payment
  payments paypal pin pmt pos ppd preauthorized pur purchase pymt recurring ref reference remote return returned sav
  savings sec sent service services share sq statement stop store svc teller tfr the to trace transaction transfer trn
  type unpaid usbank venmo via visa web wire with withdrawal www xfer zel zelle
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july august september october
  november december`.split(/\s+/),
);

const ELECTRONIC_PATTERN =
  /\b(zelle|venmo|paypal|cash ?app|ach|eft|bill ?pay\w*|ppd|ccd|web|wire|direct|external)\b/i;
const PAPER_DEPOSIT_PATTERN = /\b(atm|branch|mobile|teller|counter|remote|check|cash|night)\b/i;
const CARD_PATTERN = /\b(pos|card|checkcard|crd|purchase|visa)\b/i;
const ACCOUNT_DIGITS_PATTERN = /\b(?:to|from|fr)\b\D{0,40}\d*(\d{4})\b/i;

export type DescriptionKind = 'payout' | 'interest' | 'fee' | 'return' | 'transfer' | 'deposit' | 'other';

/** Splits `text` into normalized words, without those that have a digit, which are references and dates. */
export function listWords(text: string): string[] {
  return normalizeText(text)
    .replaceAll("'", '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => /^\p{L}+$/u.test(word));
}

export function listDistinctiveWords(text: string): string[] {
  return listWords(text).filter((word) => word.length > 1 && !GENERIC_WORDS.has(word) && !/^x+$/.test(word));
}

/** Banks run words together, so a long enough `word` can be anywhere in `words`. */
export function hasWord(words: string[], word: string): boolean {
  return word.length < MIN_SHARED_WORD_LENGTH ? words.includes(word) : words.join('').includes(word);
}

export function isElectronic({ description }: BankLine): boolean {
  return ELECTRONIC_PATTERN.test(description);
}

function classifyMoneyIn(line: BankLine): DescriptionKind {
  if (/\b(interest|dividends?|int (pd|paid|earned))\b/i.test(line.description)) {
    return 'interest';
  }
  return /deposit|\bdep\b|counter credit/i.test(line.description) && !isElectronic(line)
    ? 'deposit'
    : 'other';
}

/** A vendor's "Pool service fee" has a distinctive word, and the bank's own fee has none. */
function classifyMoneyOut({ description }: BankLine): DescriptionKind {
  if (/\b(fees?|charges?|chg)\b(?! back)/i.test(description)) {
    return listDistinctiveWords(description).length === 0 ? 'fee' : 'other';
  }
  return /\b(return(ed)?|charge ?back)\b/i.test(description) ? 'return' : 'other';
}

export function classifyDescription(line: BankLine): DescriptionKind {
  if (/\bstripe\b|\bST-[A-Z]\d/i.test(line.description)) {
    return 'payout';
  }
  const kind = line.amountCents > 0 ? classifyMoneyIn(line) : classifyMoneyOut(line);
  return ['other', 'deposit'].includes(kind) && /\b(transfer|xfer|tfr|trnsfr)\b/i.test(line.description)
    ? 'transfer'
    : kind;
}

/** Returns 7730 for `Transfer to SAV XXXX7730`. */
export function findAccountDigits({ description }: BankLine): string | undefined {
  return ACCOUNT_DIGITS_PATTERN.exec(description)?.[1];
}

/** Returns the same text for the lines of one payee or payer, and an empty one when `line` names nobody. */
export function getDescriptionKey(line: BankLine): string {
  const name = listDistinctiveWords(line.description).slice(0, KEY_WORD_COUNT).join(' ');
  const kind = classifyDescription(line);
  switch (kind) {
    case 'payout':
    case 'return':
      return '';
    case 'interest':
    case 'fee':
      return kind;
    case 'transfer':
      return name || `transfer ${findAccountDigits(line) ?? ''}`;
    case 'deposit':
      return PAPER_DEPOSIT_PATTERN.test(line.description) ? '' : name;
    case 'other':
      return name;
  }
}

/** A payment by card does not count toward a vendor's 1099. */
export function getExpenseMethod({ description, checkNumber }: BankLine): PaymentMethod {
  if (checkNumber !== null) {
    return 'check';
  }
  return CARD_PATTERN.test(description) ? 'card' : 'bank';
}
