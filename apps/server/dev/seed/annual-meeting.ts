import {
  addCalendarDays,
  endpoints,
  formatDate,
  formatInstant,
  getZonedInstant,
  type Election,
} from '@hoa/contract';
import { sql } from 'kysely';
import { drainQueues } from '../context';
import { buildAnswers, createAnnualMeeting, createElection, getRollId } from '../election-factories';
import { DEMO_TIME_ZONE, type Demo } from './demo';

const NOTICE_DAYS_AGO = 21;
const SIGN_IN_LABELS = ['1A', '4B'];
const AGENDA = [
  'The year in review',
  "Next year's budget",
  'Electing two directors',
  'Solar panels',
  'Open forum',
];

const CHOICES_BY_LABEL = {
  '1D': ['Omar Haddad', 'Mai Nguyễn', 'Yes'],
  '3A': ['Ruth Abrams', 'No'],
  '3D': ['Ruth Abrams', 'Mai Nguyễn', 'Yes'],
  '5B': ['Ruth Abrams', 'Mai Nguyễn', 'Yes'],
  '6C': ['Omar Haddad', 'Yes'],
  '7B': ['Ruth Abrams', 'Mai Nguyễn', 'Yes'],
  '8C': ['Ruth Abrams', 'Omar Haddad', 'No'],
  '12A': ['Mai Nguyễn', 'Yes'],
};
const HOLDER_NAMES_BY_LABEL = {
  '1B': 'Grace Kim',
  '4C': 'Grace Kim',
  '5D': 'Sam Okafor',
  '8A': 'Ruth Abrams',
  '9D': 'Ruth Abrams',
};
const CHECKED_IN_LABELS = [
  '1A',
  '2B',
  '2C',
  '2D',
  '3B',
  '4A',
  '4D',
  '5A',
  '5C',
  '6A',
  '6B',
  '7C',
  '8B',
  '9A',
];

function createBoardElection(demo: Demo, meetingId: string): Promise<Election> {
  return createElection(demo.community, {
    meetingId,
    title: `${formatDate(demo.today, 'year')} board election`,
    closesAt: getZonedInstant(addCalendarDays(demo.today, 2), '19:30', DEMO_TIME_ZONE),
    questions: [
      {
        text: 'Who should join the board?',
        maxChoiceCount: 2,
        choices: [
          { text: 'Ruth Abrams', description: 'Retired accountant' },
          { text: 'Omar Haddad', description: 'Wants the pool open longer' },
          { text: 'Mai Nguyễn', description: 'Runs the garden committee' },
        ],
      },
      {
        kind: 'yes_no',
        text: 'Allow solar panels on roofs?',
        description:
          'Adds section 7.4 to the rules: an owner may put solar panels on the roof above their home, at their own cost, once the board has approved the plan.',
        passRule: 'votes_cast',
        passPercent: 66.67,
      },
    ],
  });
}

/** The seed throws its e-mails away, so it saves the time of sending one to each voter. */
async function discardVoterNotifications({ server }: Demo): Promise<void> {
  await sql`delete from pgboss.job where data ->> 'kind' in ('ballot', 'meeting')`.execute(
    server.context.database,
  );
}

/** Enclosures and e-mails are two-thirds of the time of a notice, so only the homes of the demo's sign-ins get them. */
async function trimQueuedNotices(demo: Demo): Promise<void> {
  const ownershipIds = SIGN_IN_LABELS.map((label) => demo.getUnit(label).ownershipId);
  await sql`
    update pgboss.job set data = data #- '{draft,forms}' #- '{draft,email}'
    where data #>> '{draft,kind}' = 'meeting_notice' and data #>> '{draft,ownershipId}' <> all(${ownershipIds})
  `.execute(demo.server.context.database);
}

async function sendAndMailNotice(demo: Demo, meetingId: string): Promise<void> {
  const { board } = demo.community;
  await board.call(endpoints.confirmTenants);
  await board.call(endpoints.sendMeetingNotice, { meetingId, isOnPaper: true });
  await discardVoterNotifications(demo);
  await trimQueuedNotices(demo);
  await drainQueues(demo.server.context);
  const { items } = await board.call(endpoints.getProofOfNotice, { meetingId });
  await board.call(endpoints.createMailing, {
    letterIds: items.map(({ id }) => id),
    mailedOn: addCalendarDays(demo.today, -NOTICE_DAYS_AGO),
    method: 'first_class',
  });
  for (const { id: letterId, unitLabel } of items.filter((item) => SIGN_IN_LABELS.includes(item.unitLabel))) {
    await demo.getOwner(unitLabel).call(endpoints.markLetterRead, { letterId });
  }
}

/** The meeting began at the top of this hour, and is three homes short of its quorum. Neither demo sign-in has voted. */
export async function seedAnnualMeeting(demo: Demo): Promise<void> {
  const { board } = demo.community;
  const startTime = formatInstant(demo.now, DEMO_TIME_ZONE, 'timeOfDay').replace(/\d\d$/, '00');
  demo.setClockDaysAgo(NOTICE_DAYS_AGO);
  const { id: meetingId } = await createAnnualMeeting(demo.community, {
    date: getZonedInstant(demo.today, startTime, DEMO_TIME_ZONE),
    quorumPercent: 75,
  });
  for (const summary of AGENDA) {
    await board.call(endpoints.createAgendaItem, { meetingId, summary });
  }
  const election = await createBoardElection(demo, meetingId);
  await sendAndMailNotice(demo, meetingId);

  for (const [index, [label, choiceTexts]] of Object.entries(CHOICES_BY_LABEL).entries()) {
    demo.setClockDaysAgo(NOTICE_DAYS_AGO - 2 * index, '18:00');
    const ballot = {
      electionId: election.id,
      unitId: demo.getUnit(label).id,
      answers: buildAnswers(election, choiceTexts),
    };
    await demo.getOwner(label).call(endpoints.castBallot, ballot);
  }

  demo.server.context.clock.freezeAt(demo.now);
  const rollId = getRollId(await board.call(endpoints.getMeeting, { meetingId }));
  for (const [label, holderName] of Object.entries(HOLDER_NAMES_BY_LABEL)) {
    await board.call(endpoints.recordPaperProxy, {
      meetingId,
      unitId: demo.getUnit(label).id,
      holderName,
      isHolderCheckedIn: true,
    });
  }
  for (const label of CHECKED_IN_LABELS) {
    await board.call(endpoints.setCheckIn, { rollId, unitId: demo.getUnit(label).id, isCheckedIn: true });
  }
  await discardVoterNotifications(demo);
}
