import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCHEMA_SCRIPT = `
  create type audit_record_type as enum (
    'announcement', 'application', 'bank_account', 'bank_transfer', 'budget', 'closed_month', 'deadline',
    'debt_collection', 'deposit', 'document', 'dues_change', 'election', 'expense', 'ledger', 'ledger_entry', 'letter',
    'meeting', 'other_income', 'payment_plan', 'processor_transaction', 'reconciliation', 'resale_statements',
    'special_assessment', 'unit', 'vendor', 'violation',
    'billing_settings', 'board', 'bulk_charges', 'community', 'gl_accounts', 'letter_wordings', 'mailings', 'members',
    'online_payments', 'saved_rules', 'starting_balances', 'state_limits'
  );
  -- record_id has no foreign key, so that deleting a record changes no event.
  alter table audit_events add column record_type audit_record_type, add column record_id text;
`;

/** Finds the record of each earlier event from its summary and its time, which is that of the change. */
const CONVERSION_SCRIPT = `
  create temporary table parsed_events on commit drop as
    select id, community_id, created_at, summary,
      coalesce(
        substring(summary from '^(?:Charged|Fined) ([^$]+) [$]'),
        substring(summary from '^Gave ([^$]+) a [$]'),
        substring(summary from '^(?:Recorded a [$0-9,.]+ payment|Received [$0-9,.]+ online) from (.+)$'),
        substring(summary from '^(?:Refunded|Reversed|Restored) [$0-9,.]+ paid by ([^:]+):'),
        substring(summary from '^Voided [^$]+[$][0-9,.]+[)] for ([^:]+):'),
        substring(summary from '^Voided [$0-9,.]+ in late fees: (.+) paid online on time$'),
        substring(summary from '^(?:Turned on autopay|Turned off autopay|Changed the autopay method) for (.+)$'),
        substring(summary from '^(?:Marked as fixed|Escalated|Closed) a violation at ([^:]+):'),
        substring(summary from '^(?:Approved|Declined) .+ request to join (.+)$'),
        substring(summary from '^Linked (.+) as their own home$'),
        substring(summary from '^Changed the dues of ([^$]+) from [$]'),
        substring(summary from '^Recorded the sale of (.+?) to '),
        substring(summary from '^(?:Added|Renamed) [^“]+ to (.+)$'),
        substring(summary from '^(?:Added|Joined|Changed the address of) (.+)$')
      ) as unit_name,
      translate(substring(summary from '[$]([0-9,]+[.][0-9]{2})'), ',.', '')::numeric as amount_cents,
      substring(summary from '^(?:Issued|Mailed|Acknowledged|Responded to) notice ([0-9]+)')::integer as notice_number
    from audit_events;

  -- After a rename, an earlier event's unit_name may be the label of another unit.
  create temporary table unit_events on commit drop as
    with renames as (
      select community_id, substring(summary from '^Renamed (.+?) to ') as unit_name, max(id) as last_event_id
      from audit_events where summary like 'Renamed %' group by 1, 2
    ), unit_names as (
      select id, community_id, label as unit_name from units
      union all select id, community_id, 'Unit ' || label from units
    )
    select events.*, unit_names.id as unit_id
    from parsed_events as events
    join unit_names using (community_id, unit_name)
    left join renames using (community_id, unit_name)
    where events.id > coalesce(renames.last_event_id, 0);
  analyze parsed_events, unit_events;

  alter table audit_events disable trigger audit_events_append_only;
  with candidates (event_id, priority, record_type, record_id) as (
    select events.id, 1, 'letter', letters.id
      from parsed_events as events join letters using (community_id) where letters.number = notice_number
    union select events.id, 1, 'ledger_entry', entries.id
      from unit_events as events join ledger_entries as entries using (unit_id, amount_cents, created_at)
      where summary not like 'Voided %'
    union select events.id, 1, 'ledger_entry', entries.id
      from unit_events as events join ledger_entries as entries using (unit_id, amount_cents)
      where summary like 'Voided %' and entries.voided_at = events.created_at
    union select events.id, 1, 'ledger_entry', entries.id
      from parsed_events as events join ledger_entries as entries using (community_id, created_at)
      where summary like 'Added 1 late fee:%' and entries.type = 'late_fee'
    union select events.id, 1, 'violation', violations.id
      from unit_events as events
      join violation_events using (community_id, created_at)
      join violations on violations.id = violation_id and violations.unit_id = events.unit_id
      where summary ~ '^(Marked as fixed|Escalated|Closed) a violation'
    union select events.id, 1, 'announcement', announcements.id
      from parsed_events as events join announcements using (community_id)
      where summary ~ '^(Posted|Changed) the announcement'
        and events.created_at in (announcements.created_at, announcements.edited_at)
    union select events.id, 1, 'document', documents.id
      from parsed_events as events join documents using (community_id, created_at) where summary like 'Added “%'
    union select events.id, 1, 'unit', ownerships.unit_id
      from parsed_events as events
      join residents using (community_id)
      join ownerships on ownerships.id = residents.ownership_id
      where summary = 'Changed the contact details of ' || residents.name
    union select id, 2, 'unit', unit_id from unit_events
    union select events.id, 3, record_type, null
      from parsed_events as events
      join (values
        ('billing_settings', '^Set billing to '),
        ('bulk_charges', '^(Charged [0-9,]+ units? |Posted [^“]*dues)'),
        ('community', '^Changed the community''s'),
        ('members', '^(Promoted .+ to the board|Took .+ off the (board|roster)|Removed .+ from the community)$'),
        ('online_payments', '^Opened the bank setup'),
        ('saved_rules', '^(Added|Saved|Changed|Deleted) the rule “')
      ) as patterns (record_type, pattern) on summary ~ pattern
  ), matches as (
    select distinct on (event_id) event_id, min(record_type) as record_type, min(record_id::text) as record_id
    from candidates group by event_id, priority having count(*) = 1 order by event_id, priority
  )
  update audit_events set record_type = matches.record_type::audit_record_type, record_id = matches.record_id
    from matches where id = event_id;
  alter table audit_events enable trigger audit_events_append_only;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await runScript(database, SCHEMA_SCRIPT);
  await runScript(database, CONVERSION_SCRIPT);
}
