import { parseCalendarDate, type CalendarDate } from '@hoa/contract';

interface DemoBill {
  dayOffset: number;
  payeeName: string;
  categoryName: string;
  amountCents: number;
}

/** By month, from January. Water peaks in summer, and electricity in winter. */
const WATER_CENTS = [
  98410, 96275, 99830, 108240, 121560, 139415, 152780, 149935, 131220, 115500, 101365, 97890,
];
const ELECTRICITY_CENTS = [
  51844, 48729, 41206, 35512, 33187, 39460, 43975, 43108, 36731, 34259, 42618, 49983,
];
const SNOW_CENTS = [168000, 142500, 64000, 0, 0, 0, 0, 0, 0, 0, 38000, 121000];

/** The bills that vendors take from the operating account, and which the treasurer learns of from the bank's file. */
export function listDebitedBills(monthStart: CalendarDate): DemoBill[] {
  const monthIndex = parseCalendarDate(monthStart).getMonth();
  return [
    { dayOffset: 4, payeeName: 'GreenLine Lawn', categoryName: 'Landscaping', amountCents: 185000 },
    {
      dayOffset: 11,
      payeeName: 'City of Columbus',
      categoryName: 'Water and sewer',
      amountCents: WATER_CENTS[monthIndex] ?? 0,
    },
    {
      dayOffset: 14,
      payeeName: 'Scioto Electric',
      categoryName: 'Electricity and gas',
      amountCents: ELECTRICITY_CENTS[monthIndex] ?? 0,
    },
  ];
}

/** The second check is written too late to clear within its month. */
export function listCheckBills(monthStart: CalendarDate): DemoBill[] {
  const snowCents = SNOW_CENTS[parseCalendarDate(monthStart).getMonth()] ?? 0;
  const seasonalBill =
    snowCents > 0
      ? { payeeName: 'Northside Plowing', categoryName: 'Snow removal', amountCents: snowCents }
      : { payeeName: 'Clearwater Pools', categoryName: 'Pool and amenities', amountCents: 74000 };
  return [
    { dayOffset: 17, ...seasonalBill },
    { dayOffset: 27, payeeName: 'Buckeye Mutual', categoryName: 'Insurance', amountCents: 124000 },
  ];
}
