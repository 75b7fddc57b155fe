import { formatInviteCode } from '@hoa/contract';
import type { Database } from '../../src/db/connection';
import { drainQueues } from '../context';
import { FACTORY_PASSWORD, type ServerHandle } from '../factories';
import { seedAccounting } from './accounting';
import { seedAnnouncements } from './announcements';
import { seedAnnualMeeting } from './annual-meeting';
import { seedApplications } from './applications';
import { seedAssessments } from './assessments';
import { seedBills } from './bills';
import { seedBoardYear } from './board-year';
import { seedCorrections } from './corrections';
import { seedDailyReports } from './daily-reports';
import { seedDebtCollections } from './debt-collections';
import { BOARD_EMAIL, createDemo, EMPTY_UNIT_LABEL, RESIDENT_EMAIL, TENANT_EMAIL, type Demo } from './demo';
import { seedDocuments } from './documents';
import { seedEvents } from './events';
import { seedLedgerHistory } from './ledger-history';
import { seedMeetings } from './meetings';
import { seedMembers } from './members';
import { seedPayments } from './payments';
import { seedRequests } from './requests';
import { seedUnitTransfers } from './unit-transfers';
import { seedViolations } from './violations';

const SEED_STEPS = [
  seedLedgerHistory,
  seedCorrections,
  seedPayments,
  seedRequests,
  seedViolations,
  seedDocuments,
  seedEvents,
  seedAnnouncements,
  seedMembers,
  seedAnnualMeeting,
  seedUnitTransfers,
  seedDebtCollections,
  seedAccounting,
  seedApplications,
  seedAssessments,
  seedBoardYear,
  seedMeetings,
  seedBills,
  seedDailyReports,
];

/** Writes the demo community through the API, moving the clock through its history, up to the current time. */
export async function seedDemo(server: ServerHandle): Promise<Demo> {
  const { context } = server;
  const demo = await createDemo(server);
  for (const runStep of SEED_STEPS) {
    context.clock.freezeAt(demo.now);
    await runStep(demo);
    await drainQueues(context);
  }
  context.mailer.sentEmails.length = 0;
  context.pushSender.sentMessages.length = 0;
  context.clock.runFrom(demo.now);
  return demo;
}

/** Returns the demo sign-ins and invite code, or nothing when the database has no demo. */
export async function describeDemo(database: Database): Promise<{ label: string; value: string }[]> {
  const community = await database
    .selectFrom('communities')
    .innerJoin('users', 'users.id', 'communities.createdBy')
    .select('inviteCode')
    .where('users.email', '=', BOARD_EMAIL)
    .orderBy('communities.createdAt')
    .executeTakeFirst();
  if (community === undefined) {
    return [];
  }
  return [
    { label: 'Board member', value: BOARD_EMAIL },
    { label: 'Resident', value: RESIDENT_EMAIL },
    { label: 'Tenant', value: TENANT_EMAIL },
    { label: 'Password', value: FACTORY_PASSWORD },
    {
      label: `Invite code (Unit ${EMPTY_UNIT_LABEL} is empty)`,
      value: formatInviteCode(community.inviteCode),
    },
  ];
}
