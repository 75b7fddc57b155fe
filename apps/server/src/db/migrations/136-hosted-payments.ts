import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The processor's hosted page creates its payment only when the payer confirms. Until then payment_ref repeats this.
  alter table payment_attempts add column hosted_ref text unique;

  -- A community without a row takes both methods.
  create table payment_settings (
    community_id uuid primary key references communities,
    payment_methods text[] not null check (payment_methods <> '{}' and payment_methods <@ '{card, bank}')
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
