import type { Instant, OnlinePaymentMethod } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database } from '../../src/db/connection';
import { NotFoundError } from '../../src/errors';
import type {
  ActivityFilter,
  DebitReference,
  NewHostedPayment,
  ProcessorReversal,
} from '../../src/interfaces/payment-processor';

const CREATE_TABLE = sql`do $$ begin
  perform pg_advisory_xact_lock(hashtext('fake_processor'));
  create schema if not exists fake_processor;
  create table if not exists fake_processor.intents (ref text primary key, intent jsonb not null);
  create index if not exists intents_activity_index
    on fake_processor.intents ((intent->>'accountRef'), (intent->>'lastActiveAt'));
end $$`;

/** A payment, or with only an `amountCents` of 0 an autopay setup. */
interface NewFakeIntent extends Partial<DebitReference> {
  amountCents: number;
  accountRef?: string;
  ownershipId?: string;
  /** Absent when the intent takes any. */
  paymentMethods?: readonly OnlinePaymentMethod[];
  /** Present for a payment on the hosted page. */
  hostedPage?: Pick<NewHostedPayment, 'description' | 'successUrl' | 'cancelUrl'>;
}

/** A refund that an earlier version stored has no `createdAt`. */
export type FakeReversal = ProcessorReversal & { createdAt?: Instant };

export interface FakeIntent extends NewFakeIntent {
  /** For a setup, true once its method is detached. */
  isCanceled: boolean;
  /** For a setup, when its method was first charged. */
  firstChargedAt?: Instant;
  /** The time of the latest confirmation or refund. */
  lastActiveAt?: Instant;
  confirmation: { testNumber: string; confirmedAt: Instant } | null;
  reversals: FakeReversal[];
}

interface FakeIntentStore {
  insertIntent(ref: string, fields: NewFakeIntent): Promise<void>;
  listActiveIntents(
    filter: ActivityFilter & { communityId?: string },
  ): Promise<{ ref: string; intent: FakeIntent }[]>;
  getIntent(ref: string): Promise<FakeIntent>;
  /** Applies the changes that `getChanges` returns, atomically, and returns the result. */
  updateIntent(ref: string, getChanges: (intent: FakeIntent) => Partial<FakeIntent>): Promise<FakeIntent>;
}

/** Keeps intents in a schema of their own, so that they outlive a restart of the dev server as a processor's would. */
export function createFakeIntentStore(database: Database): FakeIntentStore {
  let hasTable = false;

  async function createTableOnce(): Promise<void> {
    if (!hasTable) {
      await CREATE_TABLE.execute(database);
      hasTable = true;
    }
  }

  async function getIntent(ref: string): Promise<FakeIntent> {
    await createTableOnce();
    const { rows } = await sql<{ intent: FakeIntent }>`
      select intent from fake_processor.intents where ref = ${ref}
    `.execute(database);
    if (rows[0] === undefined) {
      throw new NotFoundError();
    }
    return rows[0].intent;
  }

  const updateIntent: FakeIntentStore['updateIntent'] = async (ref, getChanges) => {
    const intent = await getIntent(ref);
    const updatedIntent = { ...intent, ...getChanges(intent) };
    const { rows } = await sql`
      update fake_processor.intents set intent = ${JSON.stringify(updatedIntent)}
      where ref = ${ref} and intent = ${JSON.stringify(intent)} returning ref
    `.execute(database);
    return rows.length > 0 ? updatedIntent : updateIntent(ref, getChanges);
  };

  return {
    getIntent,
    updateIntent,
    async listActiveIntents({ accountRef, since, communityId }) {
      await createTableOnce();
      const isInCommunity = sql`(select community_id from payment_attempts where payment_ref = ref) = ${communityId}`;
      const { rows } = await sql<{ ref: string; intent: FakeIntent }>`
        select ref, intent from fake_processor.intents
        where intent->>'accountRef' = ${accountRef} and intent->>'lastActiveAt' >= ${since}
          and ${communityId === undefined ? sql`true` : isInCommunity}
      `.execute(database);
      return rows;
    },
    async insertIntent(ref, fields) {
      await createTableOnce();
      const intent: FakeIntent = { ...fields, isCanceled: false, confirmation: null, reversals: [] };
      await sql`insert into fake_processor.intents values (${ref}, ${JSON.stringify(intent)})`.execute(
        database,
      );
    },
  };
}
