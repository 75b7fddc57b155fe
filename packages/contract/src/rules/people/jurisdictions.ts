/** In alphabetical order of the postal code. */
export const STATE_NAMES = {
  AK: 'Alaska',
  AL: 'Alabama',
  AR: 'Arkansas',
  AZ: 'Arizona',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DC: 'District of Columbia',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  IA: 'Iowa',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  MA: 'Massachusetts',
  MD: 'Maryland',
  ME: 'Maine',
  MI: 'Michigan',
  MN: 'Minnesota',
  MO: 'Missouri',
  MS: 'Mississippi',
  MT: 'Montana',
  NC: 'North Carolina',
  ND: 'North Dakota',
  NE: 'Nebraska',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NV: 'Nevada',
  NY: 'New York',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VA: 'Virginia',
  VI: 'U.S. Virgin Islands',
  VT: 'Vermont',
  WA: 'Washington',
  WI: 'Wisconsin',
  WV: 'West Virginia',
  WY: 'Wyoming',
} as const;
export type StateCode = keyof typeof STATE_NAMES;

function isStateCode(text: string): text is StateCode {
  return Object.hasOwn(STATE_NAMES, text);
}

export const STATE_CODES = Object.keys(STATE_NAMES).filter(isStateCode);

export const ASSOCIATION_TYPES = ['hoa', 'condominium'] as const;
export type AssociationType = (typeof ASSOCIATION_TYPES)[number];

export const ASSOCIATION_TYPE_LABELS: Record<AssociationType, string> = {
  hoa: 'HOA',
  condominium: 'Condominium',
};

/** Decides which state laws apply to a community. */
export interface Jurisdiction {
  stateCode: StateCode | null;
  associationType: AssociationType | null;
}

/** A community that has not named its type counts as an HOA. */
export function getAssociationType({ associationType }: Jurisdiction): AssociationType {
  return associationType ?? 'hoa';
}

/** Formats `Ohio · HOA`. */
export function formatJurisdiction(jurisdiction: Jurisdiction & { stateCode: StateCode }): string {
  return `${STATE_NAMES[jurisdiction.stateCode]} · ${ASSOCIATION_TYPE_LABELS[getAssociationType(jurisdiction)]}`;
}
