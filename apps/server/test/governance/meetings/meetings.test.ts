import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCommunityWithResident } from '../../support';
import {
  buildMinutesEdit,
  createFixtureWithMeeting,
  createMeeting,
  getMeeting,
  MEETING_DATE,
} from './support';

const MOTION = { text: 'Approve the budget', result: 'passed' };
const EDIT_ENDPOINT_NAMES = [
  'updateMeeting',
  'deleteMeeting',
  'refreshAgenda',
  'createAgendaItem',
  'updateAgendaItem',
  'deleteAgendaItem',
  'createMotion',
  'updateMotion',
  'deleteMotion',
  'setAttendance',
  'saveMinutes',
];

/** `input` is valid for every endpoint of one meeting. */
async function createFixtureWithInput() {
  const fixture = await createFixtureWithMeeting();
  const { board, meetingId } = fixture;
  const { id: agendaItemId } = await board.call(endpoints.createAgendaItem, { meetingId, summary: 'Budget' });
  const { id: motionId } = await board.call(endpoints.createMotion, { meetingId, ...MOTION });
  const fields = { ...MOTION, date: MEETING_DATE, summary: 'Roof', name: 'Sam Okafor', isPresent: true };
  return { ...fixture, input: buildMinutesEdit({ meetingId, agendaItemId, motionId, ...fields }) };
}

describe('meetings', () => {
  test('pages through meetings, latest first', async () => {
    const { board } = await createCommunityWithResident();
    const february = await createMeeting(board, { date: '2027-02-18' });
    const march = await createMeeting(board, { date: '2027-03-18' });

    const firstPage = await board.call(endpoints.listMeetings, { limit: 1 });
    const secondPage = await board.call(endpoints.listMeetings, { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: march.id, status: 'draft' }]);
    expect(secondPage).toMatchObject({ items: [{ id: february.id }], nextCursor: null });
  });

  test('a meeting is an untitled board meeting by default', async () => {
    const { board } = await createCommunityWithResident();

    expect(await createMeeting(board)).toMatchObject({ title: '', type: 'board' });
  });

  test('an update without a title and a type keeps them', async () => {
    const { board } = await createCommunityWithResident();
    const { id: meetingId } = await createMeeting(board, { title: 'Roof vote', type: 'special' });

    await board.call(endpoints.updateMeeting, { meetingId, date: MEETING_DATE, location: 'Library' });

    expect(await getMeeting(board, meetingId)).toMatchObject({ title: 'Roof vote', type: 'special' });
  });

  test("reads a calendar date as 7 PM in the community's time zone", async () => {
    const { board } = await createCommunityWithResident();

    expect((await createMeeting(board, { date: '2027-02-28' })).date).toBe('2027-03-01T00:00:00.000Z');
  });

  test.each(['2027-02-30', '2027-02-30T19:00:00Z', 'Thursday'])('refuses the date %s', async (date) => {
    const { board } = await createCommunityWithResident();

    expect((await board.send(endpoints.createMeeting, { date })).statusCode).toBe(400);
  });

  test('a repeated create makes one meeting', async () => {
    const { board } = await createCommunityWithResident();
    const id = randomUUID();

    await Promise.all([createMeeting(board, { id }), createMeeting(board, { id })]);

    expect((await board.call(endpoints.listMeetings)).items).toMatchObject([{ id }]);
  });

  test('changes the date and location', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const changes = { date: '2027-04-01T22:30:00.000Z', location: 'Library' };

    await board.call(endpoints.updateMeeting, { meetingId, ...changes });

    expect(await getMeeting(board, meetingId)).toMatchObject(changes);
  });

  test('deletes a draft that has items and motions', async () => {
    const { board, meetingId } = await createFixtureWithInput();

    await board.call(endpoints.deleteMeeting, { meetingId });

    expect((await board.call(endpoints.listMeetings)).items).toEqual([]);
  });

  test.each([
    ['createAgendaItem', 'agendaItems', { summary: 'Budget' }],
    ['createMotion', 'motions', MOTION],
  ])('a repeated %s adds one of the %s', async (endpointName, listName, fields) => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const input = { id: randomUUID(), meetingId, ...fields };

    await Promise.all([
      board.call(endpoints[endpointName], input),
      board.call(endpoints[endpointName], input),
    ]);

    expect((await getMeeting(board, meetingId))[listName]).toMatchObject([fields]);
  });
});

describe('motions', () => {
  test('an update without isConfidential keeps a motion confidential', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const { id } = await board.call(endpoints.createMotion, { meetingId, ...MOTION, isConfidential: true });

    await board.call(endpoints.updateMotion, { meetingId, motionId: id, text: 'Waive it', result: 'failed' });

    expect((await getMeeting(board, meetingId)).motions).toEqual([
      {
        id,
        text: 'Waive it',
        result: 'failed',
        moverName: '',
        seconderName: '',
        yesCount: null,
        noCount: null,
        abstainCount: null,
        minutesMeetingId: null,
        isConfidential: true,
        revision: 1,
      },
    ]);
  });

  test('deletes a motion', async () => {
    const { board, meetingId, input } = await createFixtureWithInput();

    await board.call(endpoints.deleteMotion, input);

    expect((await getMeeting(board, meetingId)).motions).toEqual([]);
  });
});

describe('attendance', () => {
  test('keeps both of two concurrently added names', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const names = ['Dana "Dee" Reyes, Jr.', 'Trần Thị Hường'];

    await Promise.all(
      names.map((name) => board.call(endpoints.setAttendance, { meetingId, name, isPresent: true })),
    );

    expect((await getMeeting(board, meetingId)).attendees.toSorted()).toEqual(names);
  });

  test.each([
    [true, ['Dana Reyes']],
    [false, []],
  ])('matches a name whatever its case and spacing when isPresent=%s', async (isPresent, expectedNames) => {
    const { board, meetingId } = await createFixtureWithMeeting();
    await board.call(endpoints.setAttendance, { meetingId, name: 'Dana Reyes', isPresent: true });

    await board.call(endpoints.setAttendance, { meetingId, name: ' dana  reyes', isPresent });

    expect((await getMeeting(board, meetingId)).attendees).toEqual(expectedNames);
  });
});

describe('access', () => {
  test.each(EDIT_ENDPOINT_NAMES)('%s refuses a published meeting', async (name) => {
    const { board, meetingId, input } = await createFixtureWithInput();
    await board.call(endpoints.publishMeeting, { meetingId });

    const response = await board.send(endpoints[name], input);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'meeting_published' } });
  });

  test.each(['updateAgendaItem', 'deleteAgendaItem', 'updateMotion', 'deleteMotion'])(
    '%s does not find a record through another meeting',
    async (name) => {
      const { board, input } = await createFixtureWithInput();
      const { id: meetingId } = await createMeeting(board);

      expect((await board.send(endpoints[name], { ...input, meetingId })).statusCode).toBe(404);
    },
  );
});
