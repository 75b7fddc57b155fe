import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type delivery_status as enum ('sending', 'sent', 'failed');

  -- One row for each recipient and destination. A destination that several ownerships share gets one message.
  create table notification_deliveries (
    id bigint generated always as identity primary key,
    community_id uuid not null references communities,
    notification_id uuid not null,
    kind text not null,
    -- Null for a tenant, and for a member who is addressed directly.
    ownership_id uuid,
    -- Null for an owner's address on the roster, so that its row outlives the account.
    user_id uuid references users on delete cascade,
    channel notification_channel not null,
    -- An e-mail address, or the id of a device token.
    destination text not null,
    status delivery_status not null default 'sending',
    queued_at timestamptz not null,
    -- When the mail or push service accepted the message.
    sent_at timestamptz check ((sent_at is not null) = (status = 'sent')),
    foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade
  );
  create index on notification_deliveries (notification_id, destination);
  create index on notification_deliveries (community_id, destination, id) where kind = 'invitation';
  create index on notification_deliveries (ownership_id) where ownership_id is not null;
  create index on notification_deliveries (user_id) where user_id is not null;
  create index on notification_deliveries (queued_at) where status = 'sending';

  -- Null for a reminder from before deliveries were recorded.
  alter table latest_reminders add column notification_id uuid;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
