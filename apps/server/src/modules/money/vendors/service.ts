import { randomUUID } from 'node:crypto';
import { endpoints, type EndpointRequest, type Vendor } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { lockJournal, type JournalScope } from '../journal';
import { getVendor } from './queries';

function findVendorByName(
  { transaction, actor }: JournalScope,
  name: string,
): Promise<Pick<Vendor, 'id' | 'isArchived'> | undefined> {
  return transaction
    .selectFrom('vendors')
    .select(['id', 'isArchived'])
    .where('communityId', '=', actor.communityId)
    .where('normalizedName', '=', sql<string>`normalize_text(${name})`)
    .executeTakeFirst();
}

async function assertNameAvailable(journal: JournalScope, id: string, name: string): Promise<void> {
  const duplicate = await findVendorByName(journal, name);
  if (duplicate !== undefined && duplicate.id !== id) {
    const message = `${duplicate.isArchived ? 'An archived' : 'Another'} vendor has this name.`;
    throw new ConflictError('vendor_exists', message, 'name');
  }
}

async function insertVendor(
  { transaction, actor }: JournalScope,
  vendor: EndpointRequest<typeof endpoints.createVendor> & { id: string },
): Promise<void> {
  await transaction
    .insertInto('vendors')
    .values({ ...vendor, communityId: actor.communityId, createdBy: actor.userId })
    .execute();
  await recordAuditEvent(transaction, actor, 'money', `Added the vendor “${vendor.name}”`, {
    type: 'vendor',
    id: vendor.id,
  });
}

/** Returns the id of the vendor with `name`, however it is capitalized or accented, and adds one if there is none. */
export async function upsertVendor(journal: JournalScope, name: string): Promise<string> {
  const vendor = await findVendorByName(journal, name);
  const id = vendor?.id ?? randomUUID();
  if (vendor === undefined) {
    await insertVendor(journal, { id, name });
  }
  return id;
}

export function createVendor(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createVendor>,
): Promise<Vendor> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'vendors', input.id))) {
      const journal = await lockJournal(transaction, member);
      await assertNameAvailable(journal, id, input.name);
      await insertVendor(journal, { ...input, id });
    }
    return getVendor(transaction, member, id);
  });
}

function describeChange(previous: Vendor, { name, isArchived }: Vendor): string {
  if (name !== previous.name) {
    return `Renamed the vendor “${previous.name}” to “${name}”`;
  }
  if (isArchived !== previous.isArchived) {
    return `${isArchived ? 'Archived' : 'Restored'} the vendor “${name}”`;
  }
  return `Changed the vendor “${name}”`;
}

export function updateVendor(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateVendor>,
): Promise<Vendor> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getVendor(transaction, member, id);
    const { name = previous.name } = changes;
    await assertNoEditConflict(transaction, 'vendors', { id, baseRevision, changes });
    await assertNameAvailable(journal, id, name);
    await transaction
      .updateTable('vendors')
      .set({ ...changes, name })
      .where('id', '=', id)
      .execute();
    const vendor = await getVendor(transaction, member, id);
    if (vendor.revision !== previous.revision) {
      await recordAuditEvent(transaction, member, 'money', describeChange(previous, vendor), {
        type: 'vendor',
        id,
      });
    }
    return vendor;
  });
}
