import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  getCalendarDate,
  getZonedInstant,
  setDayOfMonth,
  type CalendarDate,
  type Instant,
  type TimeOfDay,
} from '@hoa/contract';
import { deburr } from 'es-toolkit';
import {
  createCommunity,
  createResident,
  createUnit,
  type CommunityHandle,
  type ServerHandle,
  type UnitHandle,
  type UserHandle,
} from '../factories';
import { DEMO_HOUSEHOLDS } from './roster';

export const BOARD_EMAIL = 'grace@example.com';
export const RESIDENT_EMAIL = 'dana@example.com';
export const TENANT_EMAIL = 'jordan@example.com';
export const RENTED_UNIT_LABEL = '7A';
export const EMPTY_UNIT_LABEL = '12D';
export const DEMO_TIME_ZONE = 'America/New_York';
export const HISTORY_MONTH_COUNT = 8;

const FOUNDER_UNIT_LABEL = '1A';
const LABELS_WITHOUT_EMAIL = ['8A', '9D'];
const LABELS_PREFERRING_PAPER = ['1C', '2C'];
const FOUNDING_DAY_OF_MONTH = 20;

export interface Demo {
  server: ServerHandle;
  community: CommunityHandle;
  /** The time at which the demo's history ends. */
  now: Instant;
  today: CalendarDate;
  /** Every unit but the empty one. */
  units: UnitHandle[];
  getUnit(label: string): UnitHandle;
  /** Returns the account of the first owner of the unit with `label`. */
  getOwner(label: string): UserHandle;
  /** Rents the unit with `RENTED_UNIT_LABEL`. */
  tenant: UserHandle & { residentId: string };
  /** Sets the clock to `time` on `date` in the community's time zone, but never later than `now`. */
  setClock(date: CalendarDate, time?: TimeOfDay): void;
  setClockDaysAgo(dayCount: number, time?: TimeOfDay): void;
}

function getDemoEmail(name: string): string {
  return `${deburr(name).toLowerCase().replace(/ .*/, '')}@example.com`;
}

function getByLabel<Value>(valuesByLabel: Map<string, Value>, label: string): Value {
  const value = valuesByLabel.get(label);
  if (value === undefined) {
    throw new Error(`The demo has no such unit or owner: label=${label}`);
  }
  return value;
}

async function addOwnersToRoster(unit: UnitHandle, ownerNames: string[], unitIndex: number): Promise<void> {
  for (const name of ownerNames) {
    await unit.community.board.call(endpoints.createResident, {
      unitId: unit.id,
      name,
      email: LABELS_WITHOUT_EMAIL.includes(unit.label) ? null : getDemoEmail(name),
      deliveryPreference: LABELS_PREFERRING_PAPER.includes(unit.label) ? 'paper' : 'electronic',
      phone: `(614) 555-01${String(unitIndex).padStart(2, '0')}`,
    });
  }
}

/** Creates the community, its units and its people, dated at the start of the demo's history. */
export async function createDemo(server: ServerHandle): Promise<Demo> {
  const { clock } = server.context;
  const now = clock.getNow();
  const today = getCalendarDate(now, DEMO_TIME_ZONE);
  const setClock: Demo['setClock'] = (date, time = '10:00') => {
    const instant = getZonedInstant(date, time, DEMO_TIME_ZONE);
    clock.freezeAt(instant < now ? instant : now);
  };

  setClock(setDayOfMonth(addCalendarMonths(today, -HISTORY_MONTH_COUNT), FOUNDING_DAY_OF_MONTH));
  const community = await createCommunity(server, {
    timeZone: DEMO_TIME_ZONE,
    stateCode: 'OH',
    associationType: 'hoa',
    founder: { email: BOARD_EMAIL },
  });
  await community.board.call(endpoints.updateCommunity, {
    mailingAddress: 'PO Box 4127\nColumbus, OH 43215',
    contactEmail: 'board@example.com',
    checkInstructions:
      'Make your check out to Maple Court HOA and write your unit on the memo line. Mail it, or leave it in the locked box in the clubhouse.',
  });
  const units = new Map<string, UnitHandle>();
  const owners = new Map([[FOUNDER_UNIT_LABEL, community.board]]);
  for (const { label, duesCents, ownerNames, isOnApp } of DEMO_HOUSEHOLDS) {
    const streetAddress = `40 Maple Court, Unit ${label}, Columbus, OH 43215`;
    const unit = await createUnit(community, { label, duesCents, streetAddress });
    await addOwnersToRoster(unit, ownerNames, units.size);
    units.set(label, unit);
    const [name] = ownerNames;
    if (label === FOUNDER_UNIT_LABEL) {
      await community.board.call(endpoints.linkMyUnit, { unitId: unit.id });
    } else if (isOnApp && name !== undefined) {
      owners.set(label, await createResident(unit, { name, email: getDemoEmail(name) }));
    }
  }

  const tenant = await createResident(getByLabel(units, RENTED_UNIT_LABEL), {
    name: 'Jordan Ellis',
    email: TENANT_EMAIL,
    residentType: 'tenant',
  });

  clock.freezeAt(now);
  await createUnit(community, { label: EMPTY_UNIT_LABEL });
  return {
    server,
    community,
    now,
    today,
    units: [...units.values()],
    getUnit: (label) => getByLabel(units, label),
    getOwner: (label) => getByLabel(owners, label),
    tenant,
    setClock,
    setClockDaysAgo: (dayCount, time) => setClock(addCalendarDays(today, -dayCount), time),
  };
}
