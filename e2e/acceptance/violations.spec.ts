import { readFile } from 'node:fs/promises';
import { endpoints } from '@hoa/contract';
import { createNotice, createViolation } from '../../apps/server/dev/violation-factories';
import { extractPdfText } from '../../apps/server/test/support/pdf';
import { expect, getText, openTab, tapButton, test } from '../support';
import { choosePhotos } from '../support/photos';
import { createHousehold } from '../support/violations';

async function openViolation(page) {
  await openTab(page, 'Violations');
  await tapButton(page, /Trash bins/);
}

async function openNotice(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Notices/);
  await tapButton(page, /Trash bins/);
}

test('check 8: a notice without a photo is blocked', async ({ server, openApp }) => {
  const { board, unit } = await createHousehold(server);
  await createViolation(unit, { photos: [] });
  const page = await openApp(board);
  await openViolation(page);

  await tapButton(page, 'Issue notice');

  await expect(getText(page, 'Add at least one photo.')).toBeVisible();
});

test('check 9: an issued notice reaches the resident, who opens and acknowledges it', async ({
  server,
  openApp,
}) => {
  const { board, unit, resident } = await createHousehold(server);
  const token = `ExponentPushToken[${resident.user.id}]`;
  await resident.call(endpoints.registerDeviceToken, { token });
  const { id: violationId } = await createViolation(unit);

  await test.step('the violation becomes noticed', async () => {
    const boardPage = await openApp(board);
    await openViolation(boardPage);
    await tapButton(boardPage, 'Issue notice');
    await tapButton(boardPage, 'Issue this notice');
    await expect(getText(boardPage, 'Notice 1 is on its way.')).toBeVisible();
    expect((await board.call(endpoints.getViolation, { violationId })).status).toBe('noticed');
  });

  await test.step('the resident receives a push', async () => {
    await expect
      .poll(() => server.context.pushSender.sentMessages.filter(({ to }) => to === token))
      .toMatchObject([{ data: { kind: 'notice' } }]);
  });

  const page = await openApp(resident);
  await test.step('the resident opens the PDF', async () => {
    await openNotice(page);
    const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Open PDF')]);
    expect(await extractPdfText(await readFile(await download.path()))).toContain('Bylaws § 7.3');
  });

  await test.step('acknowledging sets acknowledgedAt', async () => {
    await tapButton(page, 'Acknowledge');
    await expect(getText(page, 'Acknowledged on Mar 10, 2027')).toBeVisible();
    expect((await resident.call(endpoints.listNotices)).items[0].acknowledgedAt).toMatch(/^2027-03-10T/);
  });
});

test('logs a violation from a saved rule and issues its notice in 8 taps', async ({ server, openApp }) => {
  const { board } = await createHousehold(server);
  await board.call(endpoints.createSavedRule, { category: 'Trash bins', bylawRef: 'Bylaws § 7.3' });
  const page = await openApp(board);

  await openTab(page, 'Violations');
  await tapButton(page, 'Log a violation');
  await tapButton(page, /Dana Reyes/);
  await tapButton(page, 'Trash bins');
  await choosePhotos(page, ['bins']);
  await tapButton(page, 'Save and review');
  await tapButton(page, 'Issue notice');
  await tapButton(page, 'Issue this notice');

  await expect(getText(page, 'Notice 1 is on its way.')).toBeVisible();
});

test('shows a March 31 cure date on a phone in Honolulu', async ({ server, openApp }) => {
  const { unit, resident } = await createHousehold(server);
  await createNotice(unit, { cureBy: '2027-03-31' });
  const page = await openApp(resident, { timezoneId: 'Pacific/Honolulu' });

  await openNotice(page);

  await expect(getText(page, 'Please fix this by Mar 31.')).toBeVisible();
});
