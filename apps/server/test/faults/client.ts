import { delay } from 'es-toolkit';

const MAX_ATTEMPT_COUNT = 100;
const RETRY_DELAY_MS = 100;
const REQUEST_TIMEOUT_MS = 60_000;
/** A user repeats these refusals by hand. A 500 is never repeated, so it fails the workload. */
const RETRYABLE_CODES = ['service_unavailable', 'payment_pending', 'refund_pending'];

function isRetryable({ statusCode, bytes }) {
  return statusCode >= 400 && RETRYABLE_CODES.includes(JSON.parse(bytes).code);
}

/** Returns a `Transport` that alternates between the servers of `listUrls()` and repeats unanswered requests. */
export function createRetryingClient(listUrls) {
  const pendingRequests = new Set();
  let requestCount = 0;
  let shouldDropResponse = false;

  /** Returns undefined when no response arrives. */
  async function sendRequest({ path, ...options }) {
    const urls = listUrls();
    const url = urls[requestCount++ % urls.length] + path;
    const controller = new AbortController();
    const signal = AbortSignal.any([controller.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    pendingRequests.add(controller);
    try {
      const response = await fetch(url, { ...options, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (shouldDropResponse) {
        shouldDropResponse = false;
        return undefined;
      }
      return { statusCode: response.status, headers: Object.fromEntries(response.headers), bytes };
    } catch {
      return undefined;
    } finally {
      pendingRequests.delete(controller);
    }
  }

  return {
    async transport(request) {
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
        const response = await sendRequest(request);
        if (response !== undefined && !isRetryable(response)) {
          return response;
        }
        await delay(RETRY_DELAY_MS);
      }
      throw new Error(`Request failed ${MAX_ATTEMPT_COUNT} times: path=${request.path}`);
    },
    /** Disconnects the requests in progress, which the servers may still complete. */
    abortRequests() {
      for (const controller of pendingRequests) {
        controller.abort();
      }
    },
    /** Discards the next response, after the server has completed its request. */
    dropNextResponse() {
      shouldDropResponse = true;
    },
  };
}
