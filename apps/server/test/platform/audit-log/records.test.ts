import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import { createElectionFixture, sendBallot } from '../../governance/elections/support';
import { createCharge, createCommunityWithResident, createUnit } from '../../support';
import { listAuditEvents } from './support';

async function getLatestEvent(community) {
  return (await listAuditEvents(community))[0];
}

test('the event of a charge has the entry and its unit', async () => {
  const { community, unit } = await createCommunityWithResident();

  const { id } = await createCharge(unit);

  expect((await getLatestEvent(community)).record).toEqual({
    type: 'ledger_entry',
    id,
    unit: { id: unit.id, label: '4B' },
  });
});

test('the event of a notice has the letter and its unit', async () => {
  const { community, unit } = await createCommunityWithResident();

  const { id } = await createNotice(unit);

  expect((await getLatestEvent(community)).record).toEqual({
    type: 'letter',
    id,
    unit: { id: unit.id, label: '4B' },
  });
});

test("the event of a setting has the community's id", async () => {
  const { community, board } = await createCommunityWithResident();

  await board.call(endpoints.updateCommunity, { name: 'Oak Court' });

  expect((await getLatestEvent(community)).record).toEqual({
    type: 'community',
    id: community.id,
    unit: null,
  });
});

test('the event of a deleted resident names and has their unit', async () => {
  const { community, board } = await createCommunityWithResident();
  const unit = await createUnit(community, { label: '7A' });
  const { id: residentId } = await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Tom Ortiz',
  });

  await board.call(endpoints.deleteResident, { residentId });

  expect(await getLatestEvent(community)).toMatchObject({
    summary: 'Took Tom Ortiz off the roster (Unit 7A)',
    record: { type: 'unit', id: unit.id },
  });
});

test('an event has no record once that is deleted', async () => {
  const { community, board } = await createCommunityWithResident();
  const { id } = await board.call(endpoints.createAnnouncement, { title: 'Pool', text: 'It opens in May.' });

  await board.call(endpoints.deleteAnnouncement, { announcementId: id });

  expect(await listAuditEvents(community, { search: 'Posted Pool' })).toMatchObject([{ record: null }]);
});

test('the events of a secret election have no unit after an owner votes', async () => {
  const fixture = await createElectionFixture({ ballotType: 'secret' });
  const [{ choices }] = fixture.election.questions;

  const response = await sendBallot(fixture, fixture.homes[0], [choices[0].text]);

  const events = await listAuditEvents(fixture.community, { search: fixture.election.title });
  expect(response.statusCode).toBeLessThan(300);
  expect(events.map(({ record }) => record)).toEqual([
    { type: 'election', id: fixture.electionId, unit: null },
  ]);
});

test('a record of every type can be looked up', async () => {
  const { server, community } = await createCommunityWithResident();
  const { numAffectedRows } = await sql`
    insert into audit_events (community_id, category, summary, created_at, record_type, record_id)
    select ${community.id}, 'money', 'Sample', now(), type, case when type = 'budget' then '2027' else ${randomUUID()} end
    from unnest(enum_range(null::audit_record_type)) as type
  `.execute(server.context.database);

  const events = await listAuditEvents(community, { search: 'Sample' });

  expect(events).toHaveLength(Number(numAffectedRows));
});
