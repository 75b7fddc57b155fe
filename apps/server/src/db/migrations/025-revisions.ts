import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The trigger's arguments are the editable columns. A trigger also sees imports and bulk changes.
  create function increment_revision() returns trigger language plpgsql as $$
    declare
      old_row jsonb := to_jsonb(old);
      new_row jsonb := to_jsonb(new);
      column_name text;
    begin
      foreach column_name in array tg_argv loop
        if old_row -> column_name is distinct from new_row -> column_name then
          new.revision := old.revision + 1;
          new.column_revisions := new.column_revisions || jsonb_build_object(column_name, new.revision);
        end if;
      end loop;
      return new;
    end
  $$;

  -- Call it again, with the whole list, when a table gains an editable column.
  create procedure track_revisions(table_name regclass, column_list text) language plpgsql as $$
    begin
      execute format(
        'alter table %s add column if not exists revision integer not null default 0,
          add column if not exists column_revisions jsonb not null default ''{}''',
        table_name
      );
      execute format(
        'create or replace trigger increment_revision before update of %2$s on %1$s
          for each row execute function increment_revision(%2$s)',
        table_name, column_list
      );
    end
  $$;

  call track_revisions('agenda_items', 'summary, note, is_confidential');
  call track_revisions('announcements', 'title, text, pinned_until');
  call track_revisions('communities', 'name, mailing_address, time_zone, check_instructions,
    due_day, billing_period_months, late_fee_cents, grace_period_days');
  call track_revisions('documents', 'title, category, visibility');
  call track_revisions('events', 'title, starts_at, ends_at, location, description, capacity, published');
  call track_revisions('meetings', 'date, location');
  call track_revisions('motions', 'text, result, is_confidential');
  call track_revisions('requests', 'assignee');
  call track_revisions('residents', 'name, email, phone, mailing_address');
  call track_revisions('saved_rules', 'category, bylaw_ref, rule_text, corrective_action');
  call track_revisions('units', 'label, street_address, dues_cents');
  call track_revisions('violations', 'unit_id, category, bylaw_ref, rule_text, corrective_action,
    description, observed_on, cure_by');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
