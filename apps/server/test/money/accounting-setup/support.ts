export const OPENING_DATE = '2027-02-28';
export const FEBRUARY_CHARGE = { type: 'other', amountCents: 15000, dueDate: '2027-02-10' };
export const FEBRUARY_CHECK = { amountCents: 20000, receivedOn: '2027-02-27' };
