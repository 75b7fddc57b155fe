import { test } from 'vitest';
import { startCluster } from './cluster';
import { expectNoRepeatedNotifications, expectConfirmedWritesPersisted } from './guarantees';
import { deliverWebhook } from './operations';
import { OPERATION_COUNT, runWorkload } from './workload';

test('loses nothing when processes are killed', async () => {
  const cluster = await startCluster();

  const expected = await runWorkload(cluster, {
    faultInterval: 70,
    injectFault: cluster.killAndReplaceProcess,
  });

  await expectConfirmedWritesPersisted(cluster, expected);
});

test('loses nothing when database connections are cut', async () => {
  const cluster = await startCluster();

  const expected = await runWorkload(cluster, {
    faultInterval: 40,
    injectFault: cluster.databaseProxy.destroyConnections,
  });

  await expectConfirmedWritesPersisted(cluster, expected);
});

test('loses nothing when PostgreSQL terminates its sessions', async () => {
  const cluster = await startCluster();

  const expected = await runWorkload(cluster, {
    faultInterval: 40,
    injectFault: cluster.terminateDatabaseSessions,
  });

  await expectConfirmedWritesPersisted(cluster, expected);
});

test('loses and repeats nothing when responses are dropped', async () => {
  const cluster = await startCluster();
  function dropResponses() {
    cluster.abortRequests();
    cluster.dropNextResponse();
  }

  const expected = await runWorkload(cluster, { faultInterval: 7, injectFault: dropResponses });

  await expectConfirmedWritesPersisted(cluster, expected);
  expectNoRepeatedNotifications(cluster, expected);
});

test('loses and repeats nothing when webhooks arrive twice and in reverse order', async () => {
  const cluster = await startCluster();
  async function deliverReversedDuplicates() {
    for (const event of cluster.stripe.events.splice(0).reverse()) {
      await Promise.all([deliverWebhook(cluster, event), deliverWebhook(cluster, event)]);
    }
  }

  const expected = await runWorkload(cluster, { faultInterval: 5, injectFault: deliverReversedDuplicates });

  await expectConfirmedWritesPersisted(cluster, expected);
  expectNoRepeatedNotifications(cluster, expected);
});

test('loses and repeats nothing when SMTP and push are down for half of the workload', async () => {
  const cluster = await startCluster();
  cluster.smtpProxy.startOutage();
  cluster.pushProxy.startOutage();
  function endOutages() {
    cluster.smtpProxy.endOutage();
    cluster.pushProxy.endOutage();
  }

  const expected = await runWorkload(cluster, {
    faultInterval: OPERATION_COUNT / 2,
    injectFault: endOutages,
  });

  await expectConfirmedWritesPersisted(cluster, expected);
  expectNoRepeatedNotifications(cluster, expected);
});
