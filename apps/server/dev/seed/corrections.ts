import { addCalendarDays, endpoints } from '@hoa/contract';
import { archiveUnit, createBulkCharge, createUnit } from '../factories';
import type { Demo } from './demo';

const CHARGED_UNIT_LABELS = ['7B', '7C'];
const CHARGE_NOTICE_DAYS = 30;

export async function seedCorrections(demo: Demo): Promise<void> {
  const { community } = demo;
  const { id: bulkChargeId } = await createBulkCharge(community, {
    selection: { type: 'units', unitIds: CHARGED_UNIT_LABELS.map((label) => demo.getUnit(label).id) },
    memo: 'Gutter cleaning',
    amountCents: 8500,
    dueDate: addCalendarDays(demo.today, CHARGE_NOTICE_DAYS),
  });
  await community.board.call(endpoints.voidBulkCharge, { bulkChargeId, reason: 'Dues cover this' });

  await archiveUnit(await createUnit(community, { label: 'Pool house', duesCents: 0 }), 'Not a home');
}
