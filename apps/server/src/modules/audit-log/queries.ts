import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import type { AuditCategory } from '../../db/schema';

/** `summary` is shown to the board under the author's name, such as "Recorded a $200.00 payment for Unit 4B". */
export async function recordAuditEvent(
  transaction: Transaction,
  actor: Actor,
  category: AuditCategory,
  summary: string,
): Promise<void> {
  await transaction
    .insertInto('auditEvents')
    .values({ communityId: actor.communityId, userId: actor.userId, category, summary, createdAt: actor.now })
    .execute();
}
