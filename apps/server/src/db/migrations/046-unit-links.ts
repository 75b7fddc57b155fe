import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table residents
    -- True while the row rests on nothing but its member's own claim. An edit by the board clears it.
    add column is_created_by_join boolean not null default false,
    -- True after an unlink: the row's address no longer lets anyone join without approval.
    add column needs_join_approval boolean not null default false;

  -- A join stored only a name and an address, and no author.
  update residents set is_created_by_join = true
    where created_by is null and phone is null and mailing_address is null and invited_at is null
      and (membership_id is not null or removed_at is not null);

  -- A join linked every row with the user's address. The one with their name keeps the link, or else the first.
  update residents set membership_id = null
    where membership_id is not null and id not in (
      select distinct on (ownership_id, membership_id) residents.id
      from residents
      join memberships on memberships.id = residents.membership_id
      join users on users.id = memberships.user_id
      order by ownership_id, membership_id, residents.normalized_name = users.normalized_name desc, sequence_number
    );
  drop index residents_membership_id_idx;
  create unique index residents_membership_key on residents (membership_id, ownership_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
