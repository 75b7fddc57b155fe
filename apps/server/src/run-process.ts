import closeWithGrace from 'close-with-grace';
import { once } from 'es-toolkit';
import { ConfigurationError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 40_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

export interface RunningServer {
  stop(): Promise<void>;
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}

/** Starts a server and, on SIGINT or SIGTERM, lets its requests and jobs finish before the process exits. */
export async function runProcess(startServer: () => Promise<RunningServer>): Promise<void> {
  const startup = startServer().catch(exitWithError);
  const options = { delay: SHUTDOWN_TIMEOUT_MS, skip: [...STOP_SIGNALS] };
  const { close } = closeWithGrace(options, async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    const server = await startup;
    await server.stop();
  });
  // A signal to the process group arrives twice, as npm forwards it. close-with-grace would exit on the second.
  const closeOnce = once(close);
  for (const signal of STOP_SIGNALS) {
    process.on(signal, closeOnce);
  }
  await startup;
}
