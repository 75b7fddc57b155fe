import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listRequestFieldNames, operations } from '../access/expectations';
import { createPopulatedCommunity } from '../access/support/community';
import { createIsolatedRunner } from '../access/support/isolated-runner';
import { createSharedServer } from '../access/support/shared-server';

const server = await createSharedServer();
const { callers, records } = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);

test.each(operations.filter(({ endpoint }) => listRequestFieldNames(endpoint).includes('previewHash')))(
  '$name refuses an outdated preview and changes nothing',
  async ({ endpoint, callerNames, buildInput }) => {
    const input = { ...buildInput(records), previewHash: 'outdated' };

    const response = await runIsolated(() => callers[callerNames[0]].send(endpoint, input));

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'preview_outdated' }, changedRows: [] });
  },
);

test('a notice is issued with the hash of its preview', async () => {
  const { violationId } = records;
  const { previewHash } = await callers.board.call(endpoints.getNoticePreview, { violationId });

  const response = await runIsolated(() =>
    callers.board.send(endpoints.issueNotice, { violationId, previewHash }),
  );

  expect(response.statusCode).toBe(200);
});

test('a notice is refused when its violation was edited after the preview', async () => {
  const { violationId } = records;
  const { previewHash } = await callers.board.call(endpoints.getNoticePreview, { violationId });
  const violation = await callers.board.call(endpoints.getViolation, { violationId });

  const response = await runIsolated(async () => {
    await callers.board.call(endpoints.updateViolation, {
      ...violation,
      violationId,
      description: 'Other text',
    });
    return callers.board.send(endpoints.issueNotice, { violationId, previewHash });
  });

  expect(response.body.code).toBe('preview_outdated');
});

test.each([
  ['issueNotice', 'getNoticePreview'],
  ['publishMeeting', 'getMinutesPreview'],
])('%s is refused when the letterhead changed after the preview', async (actionName, previewName) => {
  const { violationId, meetingId } = records;
  const { previewHash } = await callers.board.call(endpoints[previewName], { violationId, meetingId });
  const community = await callers.board.call(endpoints.getCommunity);

  const response = await runIsolated(async () => {
    await callers.board.call(endpoints.updateCommunity, { ...community, name: 'Other name' });
    return callers.board.send(endpoints[actionName], { violationId, meetingId, previewHash });
  });

  expect(response.body.code).toBe('preview_outdated');
});
