import {
  addCalendarDays,
  endpoints,
  getCalendarDate,
  PROPOSED_CURE_DAYS,
  type EndpointInput,
  type Hearing,
  type NoticeSummary,
  type Violation,
} from '@hoa/contract';
import { once } from 'es-toolkit';
import sharp from 'sharp';
import type { UnitHandle, UserHandle } from './factories';

type ViolationFields = Partial<EndpointInput<typeof endpoints.createViolation>> & { photos?: File[] };

const getDefaultPhoto = once(async () => {
  const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } });
  return new File([new Uint8Array(await image.jpeg().toBuffer())], 'photo.jpg');
});

/** Creates a draft that by default has the photo, `bylawRef` and `cureBy` that a notice requires. */
export async function createViolation(
  unit: UnitHandle,
  { photos, ...fields }: ViolationFields = {},
): Promise<Violation> {
  const { board, server } = unit.community;
  const today = getCalendarDate(server.context.clock.getNow(), 'UTC');
  const { id: violationId } = await board.call(endpoints.createViolation, {
    unitId: unit.id,
    category: 'Trash bins',
    bylawRef: 'Bylaws § 7.3',
    cureBy: addCalendarDays(today, PROPOSED_CURE_DAYS),
    ...fields,
  });
  for (const file of photos ?? [await getDefaultPhoto()]) {
    await board.call(endpoints.uploadViolationPhoto, { violationId, file });
  }
  return board.call(endpoints.getViolation, { violationId });
}

/** Creates a violation and issues its first notice. */
export async function createNotice(unit: UnitHandle, fields: ViolationFields = {}): Promise<NoticeSummary> {
  const violation = await createViolation(unit, fields);
  return unit.community.board.call(endpoints.issueNotice, { violationId: violation.id });
}

/** Like `createNotice`, and mails the notice on the same day, so that it can lead to a fine. */
export async function createMailedNotice(
  unit: UnitHandle,
  fields: ViolationFields = {},
): Promise<NoticeSummary> {
  const notice = await createNotice(unit, fields);
  await unit.community.board.call(endpoints.createMailing, {
    letterIds: [notice.id],
    mailedOn: notice.issuedOn,
    method: 'first_class',
  });
  return notice;
}

/** Sets a hearing, by default at 6:30 PM in the clubhouse, and sends its notice by certified mail on the same day. */
export async function createMailedHearing(
  board: UserHandle,
  fields: Partial<EndpointInput<typeof endpoints.scheduleHearing>> & { violationId: string; date: string },
): Promise<Hearing> {
  const { facts } = await board.call(endpoints.scheduleHearing, {
    time: '18:30',
    location: 'Clubhouse',
    ...fields,
  });
  if (!facts.hearing?.schedule) {
    throw new Error(`The hearing was not scheduled: violationId=${fields.violationId}`);
  }
  await board.call(endpoints.createMailing, {
    letterIds: [facts.hearing.schedule.letterId],
    mailedOn: facts.today,
    method: 'certified',
  });
  return facts.hearing;
}
