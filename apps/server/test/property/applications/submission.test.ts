import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCommunityWithResident, createResident, createUnit, getSentEmails } from '../../support';
import { createPdfFile } from '../../support/files';
import {
  createApplication,
  createFixtureWithApplication,
  createFixtureWithPaperApplication,
  decideApplication,
  listApplications,
  listTitlesToMail,
  setDate,
} from './support';

describe("an owner's application", () => {
  test('gives the board 30 days', async () => {
    const { application } = await createFixtureWithApplication();

    expect(application).toMatchObject({ status: 'in_review', decisionDueDate: '2027-04-09' });
  });

  test("follows the community's setting, which leaves earlier deadlines alone", async () => {
    const { board, resident, unit } = await createFixtureWithApplication();
    await board.call(endpoints.updateCommunity, { applicationReviewDays: 45 });

    await createApplication(resident, unit);

    expect(await listApplications(resident)).toMatchObject([
      { decisionDueDate: '2027-04-24' },
      { decisionDueDate: '2027-04-09' },
    ]);
  });

  test('cannot be backdated', async () => {
    const { application } = await createFixtureWithApplication({ receivedOn: '2027-01-01' });

    expect(application.receivedOn).toBe('2027-03-10');
  });

  test('is e-mailed once to the board and once to its owner, although it is sent twice', async () => {
    const { server, resident, unit } = await createCommunityWithResident();
    const { id } = await createApplication(resident, unit);

    await createApplication(resident, unit, { id });

    expect((await getSentEmails(server)).map(({ to, subject }) => [to, subject]).sort()).toEqual([
      ['dana@example.com', 'The board has your application'],
      ['grace@example.com', 'Unit 4B sent an application'],
    ]);
  });

  test('takes a file later', async () => {
    const { board, resident, applicationId } = await createFixtureWithApplication();
    const { id } = await resident.call(endpoints.createAttachment, {
      file: createPdfFile(2000),
      fileName: 'Site plan.pdf',
    });

    const { attachments } = await resident.call(endpoints.updateApplication, {
      applicationId,
      attachmentIds: [id],
    });

    expect((await board.download(attachments[0].url)).bytes).toHaveLength(2000);
  });

  test('cannot be edited by the board', async () => {
    const { board, applicationId } = await createFixtureWithApplication();

    const response = await board.send(endpoints.updateApplication, { applicationId, title: 'Hedge' });

    expect(response.statusCode).toBe(403);
  });

  test('cannot be deleted by the board', async () => {
    const { board, applicationId } = await createFixtureWithApplication();

    expect((await board.send(endpoints.deleteApplication, { applicationId })).statusCode).toBe(403);
  });

  test('cannot be edited once it is approved', async () => {
    const { board, resident, application, applicationId } = await createFixtureWithApplication();
    await decideApplication(board, application);

    const { body } = await resident.send(endpoints.updateApplication, {
      applicationId,
      description: 'Ten feet high.',
    });

    expect(body.message).toBe('This application has already been approved.');
  });

  test("is hidden from the unit's tenant", async () => {
    const { unit } = await createFixtureWithApplication();
    const tenant = await createResident(unit, { name: 'Jordan Ellis', residentType: 'tenant' });

    expect(await tenant.call(endpoints.listApplications)).toMatchObject({ items: [], openCount: 0 });
  });

  test('keeps its unit from being removed', async () => {
    const { board, unit } = await createFixtureWithApplication();

    const { blockers } = await board.call(endpoints.previewUnitRemoval, { unitId: unit.id });

    expect(blockers).toMatchObject([{ type: 'application', title: 'Cedar fence' }]);
  });
});

describe('a paper application', () => {
  test('counts from the day on which it was received', async () => {
    const { application } = await createFixtureWithPaperApplication({ receivedOn: '2027-03-01' });

    expect(application.decisionDueDate).toBe('2027-03-31');
  });

  test('cannot be received in the future', async () => {
    const { board, applicationId } = await createFixtureWithPaperApplication();

    const { body } = await board.send(endpoints.updateApplication, {
      applicationId,
      receivedOn: '2027-03-11',
    });

    expect(body.fieldErrors).toEqual({ receivedOn: "The date can't be in the future." });
  });

  test('moves its deadline with a corrected date', async () => {
    const { board, applicationId } = await createFixtureWithPaperApplication();

    const application = await board.call(endpoints.updateApplication, {
      applicationId,
      receivedOn: '2027-03-03',
    });

    expect(application).toMatchObject({
      decisionDueDate: '2027-04-02',
      events: [{ date: '2027-03-03' }, { kind: 'edit' }],
    });
  });

  test('is confirmed on paper', async () => {
    const { board } = await createFixtureWithPaperApplication();

    expect(await listTitlesToMail(board)).toEqual(['The board has your application']);
  });

  test('leaves neither a record nor mail when it is deleted', async () => {
    const { board, applicationId } = await createFixtureWithPaperApplication();
    await board.call(endpoints.createApplicationComment, { applicationId, text: 'We meet on Tuesday.' });

    await board.call(endpoints.deleteApplication, { applicationId });

    expect([await listApplications(board), await listTitlesToMail(board)]).toEqual([[], []]);
  });

  test('cannot be deleted after a decision that was taken back', async () => {
    const { board, application, applicationId } = await createFixtureWithPaperApplication();
    const { decision } = await decideApplication(board, application);
    await decideApplication(board, application, {
      outcome: 'undecided',
      correction: { letterId: decision.letterId, reason: 'Wrong home' },
    });

    const { body } = await board.send(endpoints.deleteApplication, { applicationId });

    expect(body.code).toBe('application_decided');
  });
});

describe("the board's list", () => {
  test('has the open applications by deadline', async () => {
    const { server, board, resident, unit, community } = await createFixtureWithApplication();
    await createApplication(board, await createUnit(community, { label: '5A' }), {
      title: 'Shed',
      receivedOn: '2027-03-01',
    });
    setDate(server, '2027-03-12');
    await createApplication(resident, unit, { title: 'Deck' });

    const applications = await listApplications(board, { filter: 'open' });

    expect(applications.map(({ title }) => title)).toEqual(['Shed', 'Cedar fence', 'Deck']);
  });

  test.each(['CEDAR', 'unit 4b', 'reyes'])('finds an application by "%s"', async (search) => {
    const { board, community } = await createFixtureWithApplication();
    await createApplication(board, await createUnit(community, { label: '5A' }), { title: 'Shed' });

    expect(await listApplications(board, { search })).toMatchObject([{ title: 'Cedar fence' }]);
  });
});
