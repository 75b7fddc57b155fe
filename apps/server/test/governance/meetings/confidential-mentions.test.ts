import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createApplication } from '../../../dev/application-factories';
import { createRequest } from '../../property/requests/support';
import {
  createCharge,
  createCommunity,
  createCommunityWithResident,
  createTestServer,
  createUnit,
} from '../../support';
import { createEventId } from '../events/support';
import {
  createFixtureWithMeeting,
  createMeeting,
  createNoticedViolation,
  markPublic,
  sendMinutes,
} from './support';

async function listMentions(board, meetingId, text = '') {
  await sendMinutes(board, { meetingId, text });
  return (await board.call(endpoints.getMinutesPreview, { meetingId })).confidentialMentions;
}

async function listNames(board, meetingId, text) {
  return (await listMentions(board, meetingId, text)).flatMap(({ names }) => names);
}

/** Unit 12 is overdue, which is confidential. Unit 14 is not. */
async function createMeetingWithOverdueUnit() {
  const community = await createCommunity(await createTestServer());
  const { board } = community;
  const unit = await createUnit(community, { label: '12', streetAddress: '40 Willow Creek Drive' });
  const otherUnit = await createUnit(community, { label: '14' });
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'Bill Q. Muñoz' });
  await board.call(endpoints.createResident, { unitId: unit.id, name: "May O'Dell", residentType: 'tenant' });
  await board.call(endpoints.createResident, { unitId: otherUnit.id, name: 'Ana Muñoz' });
  await createCharge(unit, { dueDate: '2026-12-01' });
  return { board, meetingId: (await createMeeting(board)).id };
}

test.each([
  ['Bill Muñoz is behind.', ['Bill Muñoz']],
  ['bill  munoz is behind.', ['bill  munoz']],
  ["Mr. Munoz's account is behind.", ['Munoz']],
  ['Ms. O’Dell was told.', ['O’Dell']],
  ['Unit 12, also called lot #12, is behind.', ['Unit 12', '#12']],
  ['The owner of 40 Willow is behind.', ['40 Willow']],
  ['Ana Muñoz of Unit 14 seconded.', []],
  ['The water bill of May 12 covers Unit 120.', []],
])('in %j the preview flags %j', async (text, expectedNames) => {
  const { board, meetingId } = await createMeetingWithOverdueUnit();

  expect(await listNames(board, meetingId, text)).toEqual(expectedNames);
});

test.each([
  ['their request', ({ resident }) => createRequest(resident)],
  ['their application', ({ resident, unit }) => createApplication(resident, unit)],
  ['their violation', ({ unit }) => createNoticedViolation(unit, { cureBy: '2027-03-01' })],
  [
    'a draft event that names them',
    ({ board }) => createEventId(board, { title: 'Reyes hearing', published: false }),
  ],
])('flags an owner and their unit because of %s', async (_description, createRecord) => {
  const fixture = await createCommunityWithResident();
  await createRecord(fixture);
  const { id: meetingId } = await createMeeting(fixture.board);

  expect(await listNames(fixture.board, meetingId, 'Dana of 4B spoke.')).toEqual(['Dana', '4B']);
});

test('flags the owner of a unit that a confidential motion names', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  await board.call(endpoints.createMotion, {
    meetingId,
    text: 'Lien on 4B',
    result: 'passed',
    isConfidential: true,
  });

  expect(await listNames(board, meetingId, 'Dana Reyes objected.')).toEqual(['Dana Reyes']);
});

test('does not flag the author of a request that is marked public', async () => {
  const { board, resident } = await createCommunityWithResident();
  await createRequest(resident);
  await createEventId(board, { title: 'Picnic', published: false });
  const { id: meetingId, agendaItems } = await createMeeting(board);
  await markPublic(board, meetingId, agendaItems[0]);

  expect(await listNames(board, meetingId, 'Dana Reyes reported the leak.')).toEqual([]);
});

test.each([
  ['createAgendaItem', { summary: 'Dues', note: 'Call Unit 12' }, 'agenda'],
  ['createMotion', { text: 'Call Unit 12', result: 'passed' }, 'motions'],
])('flags the public text of %s', async (endpointName, fields, section) => {
  const { board, meetingId } = await createMeetingWithOverdueUnit();
  await board.call(endpoints[endpointName], { meetingId, ...fields });

  expect(await listMentions(board, meetingId)).toEqual([
    { section, names: ['Unit 12'], excerpt: 'Call Unit 12' },
  ]);
});

test('does not flag an attendee', async () => {
  const { board, meetingId } = await createMeetingWithOverdueUnit();
  await board.call(endpoints.setAttendance, { meetingId, name: 'Bill Q. Muñoz', isPresent: true });

  expect(await listMentions(board, meetingId)).toEqual([]);
});

test('quotes a long line only around the name', async () => {
  const { board, meetingId } = await createMeetingWithOverdueUnit();
  const text = `${'before '.repeat(50)}Unit 12${' after'.repeat(50)}`;

  const [{ excerpt }] = await listMentions(board, meetingId, text);

  expect(excerpt).toBe(`…${'before '.repeat(7)}Unit 12${' after'.repeat(9)}…`);
});
