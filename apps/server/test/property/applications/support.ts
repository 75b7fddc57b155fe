import { endpoints } from '@hoa/contract';
import { createApplication } from '../../../dev/application-factories';
import { createCommunityWithOwner } from '../../platform/letters/support';
import { createCommunityWithResident, getSentEmails } from '../../support';
import { extractPdfText } from '../../support/pdf';

export * from '../../../dev/application-factories';
export { mailLetters, setDate } from '../../platform/letters/support';

/** Dana Reyes applied in the app on March 10, so the decision is due on April 9. No e-mail has been recorded. */
export async function createFixtureWithApplication(fields) {
  const fixture = await createCommunityWithResident();
  const application = await createApplication(fixture.resident, fixture.unit, fields);
  (await getSentEmails(fixture.server)).length = 0;
  return { ...fixture, application, applicationId: application.id };
}

/** On March 10, the board entered the application of Doris Vance, who has only paper. */
export async function createFixtureWithPaperApplication(fields) {
  const fixture = await createCommunityWithOwner();
  const application = await createApplication(fixture.board, fixture.unit, fields);
  return { ...fixture, application, applicationId: application.id };
}

export async function listApplications(user, filters) {
  return (await user.call(endpoints.listApplications, filters)).items;
}

export async function listTitlesToMail(board) {
  const { items } = await board.call(endpoints.listLetters, { needsMailing: true });
  return items.map(({ title }) => title);
}

export async function getDecisionLetterText(user, { decision }) {
  return extractPdfText((await user.send(endpoints.downloadLetter, { letterId: decision.letterId })).bytes);
}
