import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type email_code_purpose as enum ('sign_in', 'email_change', 'account_deletion');

  -- An address has one valid code for each purpose. Only a sign-in code comes with a link.
  alter table sign_in_links rename to email_codes;
  alter table email_codes
    add column purpose email_code_purpose not null default 'sign_in',
    -- The only session that can use the code. It may end while the e-mail is being sent, so this is no foreign key.
    add column session_id uuid,
    alter column token_hash drop not null,
    drop constraint sign_in_links_pkey,
    add primary key (email, purpose),
    add check ((token_hash is not null) = (purpose = 'sign_in')),
    add check ((session_id is not null) = (purpose = 'email_change'));
  alter table email_codes alter column purpose drop default;

  alter table sessions add column is_link_session boolean not null default false;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
