import type { BusinessType } from '@hoa/contract';

export const BUSINESS_TYPE_TEXTS: Record<BusinessType, { title: string; subtitle: string }> = {
  unknown: { title: 'Not sure yet', subtitle: 'Their W-9 will say' },
  unincorporated: { title: 'Person, partnership or LLC', subtitle: 'Can need a 1099' },
  corporation: { title: 'Corporation or government', subtitle: 'Or an LLC taxed as one. Needs no 1099' },
  law_firm: { title: 'Law firm', subtitle: 'Can need a 1099, even if incorporated' },
};
