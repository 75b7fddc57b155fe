import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { defineQueue, scheduleByCommunity } from '../../src/jobs/job-queue';
import { createCommunityWithUnit, recordCheck } from '../support';

/** With two jobs each, they ask for every transaction that the pool allows. */
const QUEUE_COUNT = 4;

/** Starts jobs of one new community, in several queues, that keep a transaction open until the test ends. */
async function startStalledJobs({ context }) {
  const { database, jobQueue } = context;
  const payload = { communityId: randomUUID() };
  let endStall;
  const stall = new Promise((resolve) => (endStall = resolve));
  let startedCount = 0;
  async function holdTransaction(jobContext) {
    startedCount += 1;
    await jobContext.database.transaction().execute(() => stall);
  }
  const queues = range(QUEUE_COUNT).map(() =>
    defineQueue(randomUUID(), holdTransaction, scheduleByCommunity),
  );
  onTestFinished(async () => {
    endStall();
    await Promise.all(queues.map(({ queueName }) => jobQueue.offWork(queueName)));
  });
  for (const queue of queues) {
    await jobQueue.createQueue(queue.queueName);
    await queue.enqueue(database, jobQueue, [payload, payload]);
    await queue.start(context);
  }
  await expect.poll(() => startedCount).toBe(2 * QUEUE_COUNT);
}

test("records a check while another community's jobs hold transactions in several queues", async () => {
  const { server, unit } = await createCommunityWithUnit();
  await startStalledJobs(server);

  const payment = await recordCheck(unit, { amountCents: 1000, receivedOn: '2027-03-01' });

  expect(payment.amountCents).toBe(1000);
});
