import { createInjectionTransport } from '../../../dev/api-client';
import { createDevContext } from '../../../dev/context';
import { createApp } from '../../../src/app';
import { createLogger } from '../../../src/logger';
import { openStorage } from '../../../src/storage';

// The child process of `createCappedServer`. It injects each request that its parent sends.

const [databaseUrl, mediaDirectory, now] = process.argv.slice(2);
const logger = createLogger('error');
const storage = await openStorage(databaseUrl, logger);
const context = createDevContext({ storage, logger, mediaDirectory });
context.clock.freezeAt(now);
const app = await createApp(context);
const transport = createInjectionTransport(app);

process.on('message', async (request) => {
  const initialUsage = process.cpuUsage();
  const { statusCode, headers, bytes } = await transport(request);
  const { user: cpuMicroseconds } = process.cpuUsage(initialUsage);
  const peakMemoryMegabytes = process.resourceUsage().maxRSS / 1024;
  process.send({ statusCode, headers, bytes, cpuSeconds: cpuMicroseconds / 1e6, peakMemoryMegabytes });
});
process.on('disconnect', () => process.exit());
process.send('ready');
