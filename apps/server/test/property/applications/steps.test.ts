import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { getSentEmails } from '../../support';
import {
  createFixtureWithApplication,
  createFixtureWithPaperApplication,
  decideApplication,
  DENIAL,
  getDecisionLetterText,
  listTitlesToMail,
  mailLetters,
  setDate,
  takeApplicationStep,
} from './support';

const RECONSIDERATION = { action: 'request_reconsideration', text: 'Both neighbors agree.' };

describe('a question', () => {
  test('is e-mailed to the owner', async () => {
    const { server, board, application } = await createFixtureWithApplication();

    await takeApplicationStep(board, application, { text: 'Which stain?' });

    expect(await getSentEmails(server)).toMatchObject([
      { to: 'dana@example.com', text: expect.stringContaining('Which stain?') },
    ]);
  });

  test('leaves the deadline as it is', async () => {
    const { server, board, application } = await createFixtureWithApplication();
    setDate(server, '2027-03-20');

    expect(await takeApplicationStep(board, application)).toMatchObject({
      questionAskedOn: '2027-03-20',
      decisionDueDate: '2027-04-09',
    });
  });

  test.each([
    ["is answered by the owner's comment", 'resident', null],
    ["is not answered by the board's comment", 'board', '2027-03-10'],
  ])('%s', async (_description, role, questionAskedOn) => {
    const fixture = await createFixtureWithApplication();
    const { board, application, applicationId } = fixture;
    await takeApplicationStep(board, application);

    await fixture[role].call(endpoints.createApplicationComment, { applicationId, text: 'Brown.' });

    expect(await board.call(endpoints.getApplication, { applicationId })).toMatchObject({ questionAskedOn });
  });

  test('stays in To mail beside a later comment', async () => {
    const { board, application, applicationId } = await createFixtureWithPaperApplication();
    await takeApplicationStep(board, application);

    await board.call(endpoints.createApplicationComment, { applicationId, text: 'We meet on Tuesday.' });

    expect(await listTitlesToMail(board)).toEqual([
      'A message about your application',
      'A question about your application',
    ]);
  });

  test('leaves To mail when the board records an answer by phone', async () => {
    const { board, application } = await createFixtureWithPaperApplication();
    await takeApplicationStep(board, application);

    await takeApplicationStep(board, application, { action: 'record_answer', text: 'Brown.' });

    expect(await listTitlesToMail(board)).toEqual([]);
  });

  test('cannot come from the owner', async () => {
    const { resident, applicationId } = await createFixtureWithApplication();

    const response = await resident.send(endpoints.takeApplicationStep, {
      applicationId,
      action: 'ask',
      text: 'Well?',
    });

    expect(response.statusCode).toBe(403);
  });
});

describe('a withdrawal', () => {
  async function createWithdrawal() {
    const fixture = await createFixtureWithApplication();
    await takeApplicationStep(fixture.resident, fixture.application, { action: 'withdraw', text: '' });
    setDate(fixture.server, '2027-04-01');
    return fixture;
  }

  test('is e-mailed to the board', async () => {
    const { server } = await createWithdrawal();

    expect(await getSentEmails(server)).toMatchObject([
      { to: 'grace@example.com', subject: 'Unit 4B withdrew its application' },
    ]);
  });

  test('prevents a decision', async () => {
    const { board, applicationId } = await createWithdrawal();

    const { body } = await board.send(endpoints.decideApplication, { applicationId, ...DENIAL });

    expect(body.message).toBe('This application has been withdrawn.');
  });

  test.each([
    ['resubmit', 'resident', '2027-05-01'],
    ['undo_withdrawal', 'board', '2027-04-09'],
  ])('followed by %s from the %s has the deadline %s', async (action, role, decisionDueDate) => {
    const fixture = await createWithdrawal();

    const result = await takeApplicationStep(fixture[role], fixture.application, { action });

    expect(result).toMatchObject({ status: 'in_review', decisionDueDate });
  });

  test("by the board needs the owner's word", async () => {
    const { board, applicationId } = await createFixtureWithApplication();

    const { body } = await board.send(endpoints.takeApplicationStep, { applicationId, action: 'withdraw' });

    expect(body.fieldErrors).toEqual({ text: 'Say what the owner told you.' });
  });
});

describe('a request for reconsideration', () => {
  async function createRequestOn(date) {
    const fixture = await createFixtureWithApplication();
    await decideApplication(fixture.board, fixture.application, DENIAL);
    setDate(fixture.server, date);
    const { applicationId, resident } = fixture;
    const { body } = await resident.send(endpoints.takeApplicationStep, {
      applicationId,
      ...RECONSIDERATION,
    });
    return { ...fixture, body };
  }

  test('on day 30 gives the board a new deadline', async () => {
    const { body } = await createRequestOn('2027-04-09');

    expect(body).toMatchObject({
      status: 'reconsidering',
      decisionDueDate: '2027-05-09',
      comments: [{ text: 'Both neighbors agree.' }],
    });
  });

  test('on day 31 is refused', async () => {
    const { body } = await createRequestOn('2027-04-10');

    expect(body.code).toBe('reconsideration_period_ended');
  });

  test('is answered by a new decision', async () => {
    const { board, resident, application } = await createRequestOn('2027-03-20');

    const approval = await decideApplication(board, application);

    expect(await getDecisionLetterText(resident, approval)).toContain(
      'looked at your application again. It has approved',
    );
  });

  test('that is taken back leaves the denial standing', async () => {
    const { resident, application } = await createRequestOn('2027-03-20');

    const result = await takeApplicationStep(resident, application, { action: 'cancel_reconsideration' });

    expect(result).toMatchObject({ status: 'denied', decision: { text: DENIAL.text } });
  });

  test('has 30 days from the mailing of a paper denial', async () => {
    const { server, board, application, applicationId } = await createFixtureWithPaperApplication();
    const { decision } = await decideApplication(board, application, DENIAL);
    setDate(server, '2027-03-15');

    await mailLetters(board, [{ id: decision.letterId }], { mailedOn: '2027-03-15' });

    expect((await board.call(endpoints.getApplication, { applicationId })).decision.reconsiderBy).toBe(
      '2027-04-14',
    );
  });

  test('that the board records counts from the day on which it was received', async () => {
    const { server, board, application } = await createFixtureWithPaperApplication();
    await decideApplication(board, application, DENIAL);
    setDate(server, '2027-03-25');

    const result = await takeApplicationStep(board, application, {
      ...RECONSIDERATION,
      receivedOn: '2027-03-20',
    });

    expect(result.decisionDueDate).toBe('2027-04-19');
  });
});
