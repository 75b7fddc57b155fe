import { addCalendarDays, endpoints, getMonthStart } from '@hoa/contract';
import { createCharge } from '../factories';
import type { Demo } from './demo';

const SOLD_UNIT_LABEL = '9B';
const REPAIR_AGE_DAYS = 45;

/** The sale closes on this month's due date, so the seller keeps the dues that she paid and owes only a repair. */
export async function seedUnitTransfers(demo: Demo): Promise<void> {
  const unit = demo.getUnit(SOLD_UNIT_LABEL);
  const dueDate = addCalendarDays(demo.today, -REPAIR_AGE_DAYS);
  demo.setClock(dueDate);
  await createCharge(unit, { type: 'other', amountCents: 18000, dueDate, memo: 'Garage door repair' });

  demo.setClock(demo.today);
  await demo.community.board.call(endpoints.transferUnit, {
    unitId: unit.id,
    closingDate: getMonthStart(demo.today),
    buyer: { name: 'Ines Duarte', email: 'ines@example.com', phone: '(614) 555-0188' },
  });
}
