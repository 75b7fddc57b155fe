import { normalizeText } from '@hoa/contract';
import type { Cell } from '../../../../spreadsheets/sheet';

const MAX_HEADER_LENGTH = 60;
const AGING_BUCKET_DAYS = 30;

// Patterns match a header's letters only, so "Owner E-mail 2", "owner_email" and "OwnerEmail" are alike.

const PERSON =
  '(home|unit|property|lot|co)?owners?|residents?|members?|spouse|partner|contact|customer|household|family$';
const TENANT = 'tenants?|renters?|lessees?';
const OTHER_PERSON = `(prev|previous|prior|former|past)(${PERSON}|${TENANT})|occupants?|sellers?|emergency|(property)?manage(r|ment)|agent`;
const ANY_PERSON = `${PERSON}|${TENANT}|${OTHER_PERSON}`;
const PERSON_QUALIFIER = `${ANY_PERSON}|if(any|rented)|primary|secondary|first|second|third|additional|other|alt|alternate|joint|current|main|your|optional`;
const CONTACT_QUALIFIER = `${PERSON_QUALIFIER}|home|work|personal|preferred|best|day|daytime|evening|login|portal`;
const NUMBER = 'numbers?|num|nbr|nr|no|id';
const SITE = 'property|unit|home|house|lot|site|situs|physical|full';
const MAILING = `mailing|mail|billing|postal|offsite|${PERSON}`;
const PERIOD = 'monthly|quarterly|semiannual|annual|yearly';
const MONEY_QUALIFIER = `${PERIOD}|per|month|mo|quarter|qtr|year|yr|amount|amt|total|current|usd|dollars|in`;
const LATE = 'late|pastdue|overdue|delinquent|unpaid|outstanding|owed|owes|owing|behind';
const AGING_BUCKET_PATTERN = new RegExp(`^(${LATE}|days?|over|under|and|or|to|plus|more|than|balance)*$`);

/** Matches a header that has one of `keywords` and otherwise only `qualifiers`. */
function createPattern(keywords: string, qualifiers: string): RegExp {
  return new RegExp(`^(${qualifiers})*(${keywords})(${keywords}|${qualifiers})*$`);
}

/** The first match wins. Whole-header patterns keep "Unit type" and "E-mail opt-in" from matching. */
const HEADER_PATTERNS = [
  [
    'unit',
    createPattern(
      'units?|lots?|apt|apartment|suite|condo|townhome|villa|home|space|label|door|flat',
      `${NUMBER}|name|code|building|bldg|block`,
    ),
  ],
  ['building', createPattern('building|bldg|block|tower|phase|section', `${NUMBER}|name`)],
  ['account', createPattern('account|acct|parcel|property|residence', NUMBER)],
  ['house_number', new RegExp(`^(house|(house|street|st)(${NUMBER}))$`)],
  ['status', /^(own(er)?(or)?(tenant|rent|renter)|o[tr]|relationship|(is)?active)$/],
  ['email', createPattern('emails?', `${CONTACT_QUALIFIER}|address|addresses|addr|id`)],
  ['phone', createPattern('phones?|telephone|tel|mobile|cell', `${CONTACT_QUALIFIER}|${NUMBER}`)],
  ['street_address', createPattern('address|addr|street|location', `${SITE}|name|line`)],
  ['mailing_address', createPattern('address|addr|street|mailing', `${MAILING}|line|ifdifferent`)],
  ['city', createPattern('city|town|locality', `${SITE}|${MAILING}|state|st|zip|code`)],
  ['state', createPattern('state|province|territory|st$', `${SITE}|${MAILING}|zip|code`)],
  ['zip_code', createPattern('zip|postalcode|postcode', `${SITE}|${MAILING}|code`)],
  ['country', createPattern('country', `${SITE}|${MAILING}|code|region`)],
  ['first_name', createPattern('firstnames?|givenname|fname|first$', PERSON_QUALIFIER)],
  ['last_name', createPattern('lastnames?|familyname|surname|lname|last$', PERSON_QUALIFIER)],
  [
    'owner_name',
    createPattern(`${ANY_PERSON}|names?`, `${PERSON_QUALIFIER}|full|legal|display|of|record|last|and`),
  ],
  ['status', createPattern('status|type|role', `${PERSON}|ownership`)],
  ['end_date', /^(date)?(moved?out|ownershipend)(date)?$/],
  ['notes', createPattern('notes?|comments?|remarks?|memo', 'unit|board|owner|account|additional|other')],
  [
    'share',
    createPattern(
      'shares?|percent(age)?|pct|fraction(al)?|prorata|parvalue|entitlement|allocation|(common|undivided|allocated|ownership|elements?)interests?',
      'unit|owner(ship)?|owned|of|in|the|common|elements?|expenses?|areas?|undivided|interests?|assessment|dues|total|condo|hoa',
    ),
  ],
  ['late_since', new RegExp(`^(days(${LATE})|(${LATE}|due|balance)(since|days)|oldest(${LATE}|due)date)$`)],
  ['frequency', createPattern('frequency|cycle|period', 'billing|dues|assessment|fee')],
  ['credit', /^(drcr|crdr|balancetype)$/],
  // "Credit balance" holds credits alone, while "Balance (credit)" holds amounts of either sign.
  ['credit', createPattern('credits?|prepaid|prepayment', `${MONEY_QUALIFIER}|balance$`)],
  ['arrears', /^(previous|prev|prior)bal(ance)?$/],
  [
    'balance',
    /balance(?!date|note)|^(open|opening|beg|starting|end|ending|current|curr|account|acct)?bal(due|fwd|asof.*)?$/,
  ],
  [
    'arrears',
    createPattern(
      'owed|owes|owing|outstanding|arrears|unpaid|overdue|delinquent(amount|amt)|carryover|debit|(past|amount|amt|total)due',
      `${MONEY_QUALIFIER}|dues|credit|prepaid|asof.*`,
    ),
  ],
  [
    'dues',
    /^(?!.*(paid|special|date|status|note|frequency|increase|late|last|prior|ytd|received|method|type)).*(dues|assessment)/,
  ],
  [
    'dues',
    createPattern(
      `fees?|rate|commoncharges?|maintenance|${PERIOD}`,
      `${MONEY_QUALIFIER}|hoa|condo|association|regular|charge|payment|due`,
    ),
  ],
] as const;

export type HeaderKind = (typeof HEADER_PATTERNS)[number][0] | 'aging_bucket' | 'other_person';

const PERIOD_PATTERNS = [
  { monthCount: 6, pattern: /semiannual|biannual|halfyear/ },
  { monthCount: 3, pattern: /quarter|qtr/ },
  { monthCount: 1, pattern: /month|^mo|mo$/ },
  { monthCount: 12, pattern: /annual|year|yr/ },
];

const ROLE_PATTERNS = [
  ['other', new RegExp(OTHER_PERSON)],
  ['owner', /owner|^own/],
  ['tenant', new RegExp(TENANT)],
] as const;

export type PersonRole = (typeof ROLE_PATTERNS)[number][0];

export function getHeaderLetters(header: string): string {
  return normalizeText(header)
    .replace(/#(?! ?\d)/g, 'number')
    .replace(/(?<!\d ?)%/g, 'percent')
    .replace(/[^a-z]/g, '');
}

export function getHeaderKind(header: string): HeaderKind | null {
  if (header.length > MAX_HEADER_LENGTH || header.includes('@')) {
    return null;
  }
  const letters = getHeaderLetters(header);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
}

/** True for a yes-or-no column in which "No" means that the person does not own the home. */
export function isOwnerFlagHeader(header: string): boolean {
  return /^(is)?(active|(current)?(home)?owner)$/.test(getHeaderLetters(header));
}

/** Returns whom `header` names. A previous owner or a manager is `other`. */
export function getHeaderRole(header: string): PersonRole | null {
  const letters = getHeaderLetters(header);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
}

export function isNonOwnerHeader(header: string): boolean {
  return (getHeaderRole(header) ?? 'owner') !== 'owner';
}

/** Returns the fewest days late in an aging bucket: 31 for "31–60" or "30 days", 91 for "Over 90", 0 for "Current". */
export function getBucketAgeDays(header: string): number | null {
  const letters = getHeaderLetters(header);
  const digits = /^\D*(\d{1,3})(\D+\d{2,3})?\D*$/.exec(header)?.[1];
  if (digits === undefined || !AGING_BUCKET_PATTERN.test(letters)) {
    return letters === 'current' ? 0 : null;
  }
  const ageDays = /under|</i.test(header) ? 0 : Number(digits);
  return ageDays > 0 && ageDays % AGING_BUCKET_DAYS === 0 ? ageDays + 1 : ageDays;
}

export function hasAgingBuckets(headers: string[]): boolean {
  return headers.some((header) => /\b(60|90)\b/.test(header) && getBucketAgeDays(header) !== null);
}

/** Measures how much `cells` look like a header row. */
export function countHeaderKinds(cells: Cell[]): number {
  return new Set(cells.flatMap((cell) => getHeaderKind(String(cell)) ?? [])).size;
}

/** Returns the billing period that a header such as "Annual dues" names. */
export function getHeaderPeriodMonths(header: string): number | null {
  const letters = getHeaderLetters(header);
  return PERIOD_PATTERNS.find(({ pattern }) => pattern.test(letters))?.monthCount ?? null;
}

/** Returns 2 for "Owner 2 e-mail" and "Co-owner", and 1 for a header that names no particular owner. */
export function getHeaderOwnerNumber(header: string): number {
  const digit = /(?<!\d)[1-9](?!\d)/.exec(header)?.[0];
  const isSecondOwner = /coowner|spouse|partner|second|additional|joint/.test(getHeaderLetters(header));
  return Number(digit ?? (isSecondOwner ? 2 : 1));
}
