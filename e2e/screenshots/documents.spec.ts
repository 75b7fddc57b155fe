import { endpoints } from '@hoa/contract';
import { createPdfFile } from '../../apps/server/dev/sample-files';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { chooseOption, createCommunity, expect, fillFields, getText, tapButton } from '../support';
import { choosePdf, openDocuments } from '../support/documents';
import {
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const LONG_TITLE = 'Amended and Restated Declaration of Covenants, Conditions and Restrictions';

async function openFinancialCategory(page) {
  await openDocuments(page);
  await tapButton(page, /^Financial/);
}

async function openRoofBids(page) {
  await openDocuments(page);
  await tapButton(page, /^Roof bids/);
}

async function openEditForm(page) {
  await tapButton(page, 'Manage document');
  await tapButton(page, /^Edit/);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function uploadPdf(page, name) {
  await tapButton(page, 'Upload a document');
  await choosePdf(page, name);
  await chooseOption(page, 'Financial');
  await tapButton(page, 'Upload');
}

test('Documents', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Documents',
    endpoint: endpoints.listDocuments,
    navigate: openDocuments,
    expectedText: 'Roof bids',
  }));

test('Documents with uploads', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openDocuments(page);
  await page.route(/documents$/, (route) => route.abort());
  await uploadPdf(page, 'Insurance policy.pdf');
  await expect(getText(page, 'Upload did not finish')).toBeVisible();
  await interceptEndpoint(page, endpoints.uploadDocument, 'pending');
  await uploadPdf(page, 'Audit report.pdf');
  await expect(page.getByRole('progressbar', { name: 'Uploading Audit report' })).toBeVisible();
  await captureScreen(page, 'Documents', 'submitting');
});

test('Documents with no match', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openDocuments(page);
  await fillFields(page, { 'Search documents': 'tennis' });
  await captureWithText(page, 'Nothing matches', 'Documents', 'no-matches');
});

test('Documents before and after the first upload', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openDocuments(page);
  await captureWithText(page, 'No documents yet.', 'Documents', 'empty');
  await uploadPdf(page, 'Annual budget.pdf');
  await expect(getText(page, 'uploaded.')).toBeVisible();
  await captureWithText(page, '1 file', 'Documents', 'success');
  await tapButton(page, /^Minutes/);
  await captureWithText(page, 'This folder is empty.', 'DocumentCategory', 'empty');
});

test('DocumentCategory', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DocumentCategory',
    // The overview on the way calls the same endpoint, without a category.
    endpoint: { method: 'GET', url: `${endpoints.listDocuments.url}\\?category=.*` },
    navigate: openFinancialCategory,
    expectedText: 'Reserve study',
  }));

test('Document', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Document',
    endpoint: endpoints.getDocument,
    navigate: openRoofBids,
    expectedText: 'Added by',
  }));

test('Document that is an image', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.uploadDocument, {
    title: 'Where bins go',
    category: 'other',
    file: await renderDemoPhoto('bins'),
  });
  const page = await openApp(board);
  await openDocuments(page);
  await tapButton(page, /^Where bins go/);
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await captureScreen(page, 'Document', 'image');
});

test('UploadDocument', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openDocuments(page);
  await tapButton(page, 'Upload a document');
  await tapButton(page, 'Upload');
  await captureWithText(page, 'Choose a folder.', 'UploadDocument', 'invalid');
  await choosePdf(page, 'Insurance_policy.pdf');
  await chooseOption(page, 'Financial');
  await captureScreen(page, 'UploadDocument');
  await page.context().setOffline(true);
  await captureScreen(page, 'UploadDocument', 'offline');
});

test('EditDocument', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRoofBids(page);
  await openEditForm(page);
  await captureScreen(page, 'EditDocument');
  await fillFields(page, { Title: '' });
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Enter a title.', 'EditDocument', 'invalid');
  await fillFields(page, { Title: 'Roof replacement bids' });
  await captureSubmitStates(page, 'EditDocument', endpoints.updateDocument, 'Save changes');
});

test('Documents with extreme content', async ({ openApp, server }) => {
  const { board } = (await createExtremeCommunity(server)).community;
  await board.call(endpoints.uploadDocument, {
    title: LONG_TITLE,
    category: 'financial',
    file: createPdfFile(12_900_000),
  });
  const page = await openApp(board, NARROW_PHONE);
  await openDocuments(page);
  await tapButton(page, /^Amended/);
  await captureWithText(page, 'Added by', 'Document', 'extreme');
  await page.reload();
  await openDocuments(page);
  await captureWithText(page, LONG_TITLE, 'Documents', 'extreme');
  await tapButton(page, /^Financial/);
  await tapButton(page, 'Upload a document');
  await choosePdf(page, `${LONG_TITLE.replaceAll(' ', '_')}.pdf`);
  await captureScreen(page, 'UploadDocument', 'extreme');
  await interceptEndpoint(page, endpoints.uploadDocument, 500);
  await tapButton(page, 'Upload');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'DocumentCategory', 'extreme');
});
