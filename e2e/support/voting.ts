import { endpoints } from '@hoa/contract';
import { expect } from '@playwright/test';
import {
  buildAnswers,
  createAnnualMeeting,
  createElection,
  createOpenElection,
} from '../../apps/server/dev/election-factories';
import { createCommunity, createResident, createUnit } from '../../apps/server/dev/factories';
import { tapButton } from './actions';
import { generateLongEmail, LONG_ADDRESS, LONG_NAME } from './screenshots/fixtures';

const DELIVERY_POLLING = { timeout: 30_000 };
const LONG_SUFFIX = ' of The Estates at North Willow Creek Homeowners Association';

/** Waits for the e-mail to `address` whose subject starts with `subjectStart`, and returns its ballot or proxy link. */
export async function waitForVotingLink(server, address, subjectStart) {
  const findEmail = () =>
    server.context.mailer.sentEmails.find(
      ({ to, subject }) => to === address && subject.startsWith(subjectStart),
    );
  await expect.poll(findEmail, DELIVERY_POLLING).toBeDefined();
  return /http\S+\/(ballots|proxies)\/[\w.-]+/.exec(findEmail().text)[0];
}

export function markChoice(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

export async function chooseMenuAction(page, menuLabel, actionLabel) {
  await tapButton(page, menuLabel);
  await tapButton(page, actionLabel);
  await expect(page.getByRole('dialog')).toBeHidden();
}

function buildQuestions(suffix) {
  return [
    {
      text: `Who should join the board${suffix}?`,
      maxChoiceCount: 2,
      choices: [
        { text: 'Ruth Abrams', description: `Retired accountant${suffix}` },
        { text: 'Omar Haddad', description: 'Wants the pool open longer' },
        { text: suffix ? LONG_NAME : 'Mai Nguyễn', description: 'Runs the garden committee' },
      ],
    },
    { kind: 'yes_no', text: 'Allow solar panels on roofs?', description: 'Adds section 7.4 to the rules.' },
  ];
}

/** Creates one election in each state. The tie's ballots give each candidate two votes. */
async function createElections({ community, homes, meetingId, suffix }) {
  const { board } = community;
  const buildFields = (title, fields) => ({
    meetingId,
    title: title + suffix,
    questions: buildQuestions(suffix),
    ...fields,
  });
  await createElection(community, buildFields('Pet rules', { meetingId: undefined, quorumPercent: 25 }));
  await createOpenElection(community, buildFields('Board election'));
  await createOpenElection(community, buildFields('Bylaw change', { ballotType: 'signed' }));

  const counting = await createOpenElection(community, buildFields('Paint color', { quorumPercent: 50 }));
  await board.call(endpoints.recordPaperBallot, { electionId: counting.id, unitId: homes[1].unit.id });
  await homes[0].owner.call(endpoints.castBallot, {
    electionId: counting.id,
    unitId: homes[0].unit.id,
    answers: buildAnswers(counting, ['Ruth Abrams', 'Yes']),
  });
  await board.call(endpoints.closeElection, { electionId: counting.id });

  const tie = await createOpenElection(
    community,
    buildFields('Open seats', { ballotType: 'signed', quorumPercent: 50 }),
  );
  const names = tie.questions[0].choices.map(({ text }) => text);
  for (const [index, { unit }] of homes.slice(0, names.length).entries()) {
    const answers = buildAnswers(tie, [...names.toSpliced(index, 1), index === 0 ? 'No' : 'Yes']);
    await board.call(endpoints.recordPaperBallot, { electionId: tie.id, unitId: unit.id, answers });
  }

  await board.call(endpoints.closeElection, { electionId: tie.id });
}

/**
 * Creates four homes, an annual meeting that has begun without a quorum, and a special meeting in ten days.
 * The last home has a proxy, has not voted, and has gained an owner since the roll was made.
 */
export async function createVotingFixture(server, { isExtreme = false, needsNotice = false } = {}) {
  const suffix = isExtreme ? LONG_SUFFIX : '';
  const community = await createCommunity(server, { founder: { name: isExtreme ? LONG_NAME : 'Grace Kim' } });
  const { board } = community;
  const homes = [];
  for (const [index, name] of ['Dana Reyes', 'Luis Peña', 'Sam Okafor', 'Harriet Lowell'].entries()) {
    const unit = await createUnit(community, {
      label: isExtreme ? `${LONG_ADDRESS} ${index + 1}` : `${index + 1}A`,
    });
    const email = isExtreme ? generateLongEmail() : `${community.id.slice(0, 8)}${index}@example.com`;
    homes.push({ unit, owner: await createResident(unit, { name: name + suffix, email }) });
  }
  await board.call(endpoints.confirmTenants);
  const { id: meetingId } = await createAnnualMeeting(community, {
    title: `Annual meeting${suffix}`,
    date: '2027-03-10T14:00:00Z',
    quorumPercent: 100,
  });
  await createElections({ community, homes, meetingId, suffix });
  const { unit, owner } = homes.at(-1);
  await owner.call(endpoints.createProxy, {
    meetingId,
    unitId: unit.id,
    holderName: isExtreme ? LONG_NAME : 'Ben Feldman',
  });
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Paul Lowell',
    email: 'paul@example.com',
  });

  const specialMeeting = await createAnnualMeeting(community, {
    type: 'special',
    title: `Roof meeting${suffix}`,
    date: '2027-03-20',
  });
  await board.call(endpoints.createAgendaItem, {
    meetingId: specialMeeting.id,
    summary: `A new roof${suffix}`,
  });
  await createElection(community, {
    meetingId: specialMeeting.id,
    title: 'Roof committee',
    questions: buildQuestions(suffix),
  });
  if (needsNotice) {
    const ids = { meetingId: specialMeeting.id };
    await board.call(endpoints.sendMeetingNotice, { ...ids, isOnPaper: true });
    await expect
      .poll(() => board.call(endpoints.getProofOfNotice, ids), DELIVERY_POLLING)
      .toMatchObject({ reachedCount: homes.length });
  }
  return { community, board, owner: homes[0].owner };
}
