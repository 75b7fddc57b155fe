import { expect } from 'vitest';
import { extractPdfText } from '../../support/pdf';
import { operations } from '../expectations';

/** An export adds to the audit log, so it would change what later reads return. */
const reads = operations.filter(
  ({ name, endpoint }) => endpoint.method === 'GET' && name !== 'exportCommunity',
);

/** The sample document only starts like a PDF, so a PDF is recognized by its trailer. */
function extractText({ bytes }) {
  return bytes.includes('%%EOF') ? extractPdfText(bytes) : bytes.toString();
}

/** Calls every read that admits `callerName`. Returns the text of each response by endpoint name. */
export async function callAllReadEndpoints({ callers, records }, callerName) {
  const texts = {};
  for (const { name, endpoint, callerNames, buildInput } of reads) {
    if (callerNames.includes(callerName)) {
      const response = await callers[callerName].send(endpoint, buildInput(records));
      expect(response.statusCode, `${name}: ${response.body?.message}`).toBe(200);
      texts[name] = await extractText(response);
    }
  }
  return texts;
}
