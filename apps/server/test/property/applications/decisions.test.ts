import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createBoardMember, createCommunityWithUnit, getSentEmails } from '../../support';
import {
  createApplication,
  createFixtureWithApplication,
  createFixtureWithPaperApplication,
  decideApplication,
  DENIAL,
  getDecisionLetterText,
  listTitlesToMail,
  setDate,
} from './support';

describe('a decision', () => {
  test('to approve is a letter with the conditions and the plan', async () => {
    const { board, resident, application } = await createFixtureWithApplication();

    const approval = await decideApplication(board, application, { text: 'Stain it brown.' });

    expect(await getDecisionLetterText(resident, approval)).toMatch(
      /Approved with conditions.*Stain it brown\..*Six feet high/,
    );
  });

  test('to deny is a letter with the rule, the reason and how to ask for reconsideration', async () => {
    const { board, resident, application } = await createFixtureWithApplication();

    const denial = await decideApplication(board, application, DENIAL);

    expect(await getDecisionLetterText(resident, denial)).toMatch(
      /Declaration § 7\.2.*a foot too high.*reconsider within 30 days, by April 9, 2027/,
    );
  });

  test.each([
    [{ text: ' ' }, { text: 'Give the reason.' }],
    [{ rule: ' ' }, { rule: 'Name the rule that applies.' }],
    [{ outcome: 'undecided' }, { outcome: 'Approve or deny the application.' }],
  ])('is refused with %j', async (fields, fieldErrors) => {
    const { board, applicationId } = await createFixtureWithApplication();

    const { body } = await board.send(endpoints.decideApplication, { applicationId, ...DENIAL, ...fields });

    expect(body.fieldErrors).toEqual(fieldErrors);
  });

  test('is e-mailed once, although it is sent twice', async () => {
    const { server, board, application } = await createFixtureWithApplication();
    const id = randomUUID();
    await decideApplication(board, application, { id });

    await decideApplication(board, application, { id });

    expect(await getSentEmails(server)).toMatchObject([
      { to: 'dana@example.com', subject: 'The decision on your application to Maple Court' },
    ]);
  });

  test('by two board members at once counts once', async () => {
    const { board, applicationId } = await createFixtureWithApplication();

    const responses = await Promise.all([
      board.send(endpoints.decideApplication, { applicationId, outcome: 'approved' }),
      board.send(endpoints.decideApplication, { applicationId, ...DENIAL }),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  test('is accepted with the hash of its preview', async () => {
    const { board, applicationId } = await createFixtureWithApplication();
    const input = { applicationId, outcome: 'approved' };
    const { previewHash } = await board.call(endpoints.previewApplicationDecision, input);

    const { status } = await board.call(endpoints.decideApplication, { ...input, previewHash });

    expect(status).toBe('approved');
  });

  test('is refused when the owner changed the plan after the preview', async () => {
    const { board, resident, applicationId } = await createFixtureWithApplication();
    const input = { applicationId, outcome: 'approved' };
    const { previewHash } = await board.call(endpoints.previewApplicationDecision, input);
    await resident.call(endpoints.updateApplication, { applicationId, description: 'Ten feet high.' });

    const { body } = await board.send(endpoints.decideApplication, { ...input, previewHash });

    expect(body.code).toBe('preview_outdated');
  });

  test('is accepted after its deadline', async () => {
    const { server, board, application } = await createFixtureWithApplication();
    setDate(server, '2027-05-01');

    expect((await decideApplication(board, application, DENIAL)).status).toBe('denied');
  });

  test('takes the place of an unmailed confirmation in To mail', async () => {
    const { board, application } = await createFixtureWithPaperApplication();

    await decideApplication(board, application);

    expect(await listTitlesToMail(board)).toEqual(['Your application is approved']);
  });
});

describe("a board member's own application", () => {
  test('cannot be decided by them while the board has someone from another unit', async () => {
    const { unit } = await createCommunityWithUnit();
    const applicant = await createBoardMember(unit);
    const { id: applicationId } = await createApplication(applicant, unit);

    const { body } = await applicant.send(endpoints.decideApplication, {
      applicationId,
      outcome: 'approved',
    });

    expect(body.code).toBe('own_matter');
  });

  test('can be decided by them when they are the whole board', async () => {
    const { board, unit } = await createCommunityWithUnit();
    await board.call(endpoints.linkMyUnit, { unitId: unit.id });

    const { status } = await decideApplication(board, await createApplication(board, unit));

    expect(status).toBe('approved');
  });
});

describe('a correction', () => {
  async function createMistakenDenial() {
    const fixture = await createFixtureWithApplication();
    const { decision } = await decideApplication(fixture.board, fixture.application, DENIAL);
    return { ...fixture, correction: { letterId: decision.letterId, reason: 'The vote was to approve.' } };
  }

  test('is a letter that says what was wrong', async () => {
    const { board, resident, application, correction } = await createMistakenDenial();

    const approval = await decideApplication(board, application, { correction });

    expect(await getDecisionLetterText(resident, approval)).toMatch(
      /March 10, 2027 had a mistake.*The vote was to approve\..*has approved/,
    );
  });

  test('replaces the earlier letter', async () => {
    const { board, resident, application, correction } = await createMistakenDenial();

    const { decision } = await decideApplication(board, application, { correction });

    expect(await resident.call(endpoints.getLetter, correction)).toMatchObject({
      replacementId: decision.letterId,
    });
  });

  test('can take the decision back, which restores the deadline', async () => {
    const { server, board, application, correction } = await createMistakenDenial();
    setDate(server, '2027-03-20');

    const result = await decideApplication(board, application, { outcome: 'undecided', correction });

    expect(result).toMatchObject({ status: 'in_review', decision: null, decisionDueDate: '2027-04-09' });
  });

  test('is refused when someone else has corrected the decision since', async () => {
    const { board, application, applicationId, correction } = await createMistakenDenial();
    await decideApplication(board, application, { correction });

    const { body } = await board.send(endpoints.decideApplication, {
      applicationId,
      outcome: 'undecided',
      correction,
    });

    expect(body.code).toBe('decision_replaced');
  });

  test('is refused when it changes nothing', async () => {
    const { board, applicationId, correction } = await createMistakenDenial();

    const { body } = await board.send(endpoints.decideApplication, { applicationId, ...DENIAL, correction });

    expect(body.message).toContain('already decided');
  });

  test('is in Activity with its reason', async () => {
    const { board, application, correction } = await createMistakenDenial();

    await decideApplication(board, application, { correction });

    const { items } = await board.call(endpoints.listAuditEvents);
    expect(items[0].summary).toBe(
      "Corrected the decision on Unit 4B's application “Cedar fence”: The vote was to approve.",
    );
  });
});
