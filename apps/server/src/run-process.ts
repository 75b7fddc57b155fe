import closeWithGrace from 'close-with-grace';
import { ConfigurationError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 40_000;

export interface RunningServer {
  stop(): Promise<void>;
}

/** Starts a server and, on SIGINT or SIGTERM, lets its requests and jobs finish before the process exits. */
export async function runProcess(startServer: () => Promise<RunningServer>): Promise<void> {
  try {
    const server = await startServer();
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
      if (error) {
        console.error(error);
      }
      await server.stop();
    });
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
