import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- A row ends every link that was signed for its ownership before it. Rows are only inserted, so ending links
  -- waits for no lock. Triggers insert them, so that an import or a later feature cannot forget to.
  create table link_revocations (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    ownership_id uuid not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade
  );
  create index on link_revocations (ownership_id, id);

  create function revoke_links_of_ownership() returns trigger language plpgsql as $$
    begin
      insert into link_revocations (community_id, ownership_id) values (old.community_id, old.id);
      return null;
    end
  $$;
  create trigger revoke_links after update of closed_on on ownerships
    for each row when (old.closed_on is null and new.closed_on is not null)
    execute function revoke_links_of_ownership();

  create function revoke_links_of_resident() returns trigger language plpgsql as $$
    begin
      insert into link_revocations (community_id, ownership_id)
        select community_id, id from ownerships where id = old.ownership_id;
      return null;
    end
  $$;
  create trigger revoke_links_on_delete after delete on residents
    for each row when (old.resident_type = 'owner')
    execute function revoke_links_of_resident();
  -- An owner's first e-mail address ends nothing: no mailbox lost its right to a link.
  create trigger revoke_links_on_update after update of email, membership_id, removed_at, resident_type on residents
    for each row when (old.resident_type = 'owner' and (
      new.resident_type <> 'owner'
      or (old.removed_at is null and new.removed_at is not null)
      or (old.membership_id is not null and new.membership_id is null)
      or (old.email is distinct from new.email and (old.email is not null or old.membership_id is not null))
    ))
    execute function revoke_links_of_resident();

  -- A resident row without an address gets its e-mails at the address of its user.
  create function revoke_links_of_user() returns trigger language plpgsql as $$
    begin
      insert into link_revocations (community_id, ownership_id)
        select residents.community_id, ownership_id
        from residents join memberships on memberships.id = residents.membership_id
        where user_id = old.id and resident_type = 'owner' and residents.email is null;
      return null;
    end
  $$;
  create trigger revoke_links after update of email on users
    for each row when (old.email <> new.email)
    execute function revoke_links_of_user();
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
