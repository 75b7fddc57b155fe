import { addCalendarMonths, endpoints, getMonthStart, splitCents, type UnitSelection } from '@hoa/contract';
import { zip } from 'es-toolkit';
import { drainQueues } from '../context';
import { createDuesChange, createSpecialAssessment } from '../factories';
import type { Demo } from './demo';

/** Only one building takes part, because each letter's PDF slows the seed down. */
const BUILDING_LABELS = ['4A', '4B', '4C', '4D'];
const LABELS_ON_APP = ['4B', '4C', '4D'];
const INSTALLMENT_MONTH_OFFSETS = [3, 6, 9];
const DUES_CHANGE_MONTH_OFFSET = 4;
const HUNDREDTHS_PER_PERCENT = 100;

/** The shares follow the dues, and total 100%. */
async function seedShares({ community: { board } }: Demo): Promise<void> {
  const { units } = await board.call(endpoints.getShares);
  const weights = units.map((unit) => unit.duesCents);
  const shares = zip(units, splitCents(100 * HUNDREDTHS_PER_PERCENT, weights)).map(
    ([{ unitId }, hundredths]) => ({
      unitId,
      assessmentShare: String(hundredths / HUNDREDTHS_PER_PERCENT),
    }),
  );
  await board.call(endpoints.updateShares, { units: shares });
}

async function markLettersRead(demo: Demo, matterId: string): Promise<void> {
  for (const owner of LABELS_ON_APP.map((label) => demo.getOwner(label))) {
    const { items: letters } = await owner.call(endpoints.listLetters, { matterId });
    for (const { id: letterId } of letters) {
      await owner.call(endpoints.markLetterRead, { letterId });
    }
  }
}

export async function seedAssessments(demo: Demo): Promise<void> {
  const { community, server } = demo;
  const getDueDate = (monthOffset: number): string =>
    addCalendarMonths(getMonthStart(demo.today), monthOffset);
  const selection: UnitSelection = {
    type: 'units',
    unitIds: BUILDING_LABELS.map((label) => demo.getUnit(label).id),
  };
  await seedShares(demo);
  const assessment = await createSpecialAssessment(community, {
    selection,
    memo: 'Elevator repair',
    totalCents: 540000,
    allocationMethod: 'share',
    dueDates: INSTALLMENT_MONTH_OFFSETS.map(getDueDate),
    isForReserves: true,
    note: "This repays the reserves for the new motor in Building 4's elevator.",
  });
  await createDuesChange(community, {
    selection,
    change: { type: 'increase', basisPoints: 500 },
    effectiveDate: getDueDate(DUES_CHANGE_MONTH_OFFSET),
    note: "This pays for the service contract of Building 4's elevator.",
  });
  await drainQueues(server.context);
  await markLettersRead(demo, assessment.id);
  await markLettersRead(demo, community.id);
}
