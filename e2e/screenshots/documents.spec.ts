import { endpoints } from '@hoa/contract';
import { createPdfFile } from '../../apps/server/dev/sample-files';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { chooseOption, createCommunity, expect, fillFields, getText, tapButton } from '../support';
import { choosePdf, openDocuments } from '../support/documents';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  test,
} from '../support/screenshots';

const LONG_TITLE = 'Amended and Restated Declaration of Covenants, Conditions and Restrictions';
/** Leaves out the overview's request, which has no category. */
const CATEGORY_ENDPOINT = { method: 'GET', url: `${endpoints.listDocuments.url}\\?category=.*` };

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

for (const [routeName, endpoint, navigate, expectedText] of [
  ['Documents', endpoints.listDocuments, openDocuments, 'Roof bids'],
  ['DocumentCategory', CATEGORY_ENDPOINT, openFinancialCategory, 'Reserve study'],
  ['Document', endpoints.getDocument, openRoofBids, 'Added by'],
]) {
  test(`${routeName} query states`, ({ openApp, demo }) =>
    captureQueryStates({ openApp, account: demo.board, routeName, endpoint, navigate, expectedText }));
}

test('Documents with uploads', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openDocuments(page);
  await interceptEndpoint(page, endpoints.uploadDocument, 413);
  await uploadPdf(page, 'Insurance policy.pdf');
  await expect(getText(page, 'Something went wrong. Try again.')).toBeVisible();
  await interceptEndpoint(page, endpoints.uploadDocument, 'pending');
  await uploadPdf(page, 'Audit report.pdf');
  await expect(page.getByRole('progressbar', { name: 'Uploading Audit report' })).toBeVisible();
  await captureScreen(page, 'Documents', 'submitting');
});

test('Documents with no match', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openDocuments(page);
  await fillFields(page, { 'Search documents': 'tennis' });
  await captureWithText(page, 'Nothing matches', 'Documents', 'no-match');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^Bylaws/);
  await fillFields(page, { 'Search this folder': 'tennis' });
  await captureWithText(page, 'Nothing matches', 'DocumentCategory', 'no-match');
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
  await tapButton(page, 'Upload a file');
  await choosePdf(page, 'Annual meeting 2026.pdf');
  await tapButton(page, 'Upload');
  await captureWithText(page, '2026” uploaded.', 'UploadDocument', 'success');
});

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
  await captureSubmitting(page, 'Document', endpoints.downloadDocument, 'Open');
});

test('Document that is a Word file', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openDocuments(page);
  await tapButton(page, /^Other/);
  await captureWithText(page, /^Word · /, 'DocumentCategory', 'word');
  await tapButton(page, /^Clubhouse reservation form/);
  await captureWithText(page, 'Added by', 'Document', 'word');
});

test('UploadDocument', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openDocuments(page);
  await tapButton(page, 'Upload a document');
  await captureWithText(page, 'Choose a file', 'UploadDocument');
  await tapButton(page, 'Upload');
  await captureWithText(page, 'Choose a folder.', 'UploadDocument', 'invalid');
  await choosePdf(page, 'Insurance_policy.pdf');
  await chooseOption(page, 'Financial');
  await captureScreen(page, 'UploadDocument', 'filled');
  await page.context().setOffline(true);
  await captureScreen(page, 'UploadDocument', 'offline');
});

test('EditDocument', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRoofBids(page);
  await openEditForm(page);
  await captureScreen(page, 'EditDocument');
  await chooseOption(page, 'All owners');
  await chooseOption(page, 'Other');
  await captureWithText(page, 'Hide from tenants', 'EditDocument', 'owners-only');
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
  const page = await openApp(board);
  await openDocuments(page);
  await expect(getText(page, LONG_TITLE)).toBeVisible();
  await captureExtremeContent(page, 'Documents');
  await tapButton(page, /^Amended/);
  await expect(getText(page, 'Added by')).toBeVisible();
  await captureExtremeContent(page, 'Document');
  await openEditForm(page);
  await captureExtremeContent(page, 'EditDocument');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Changes saved.', 'EditDocument', 'success');
  await page.reload();
  await openFinancialCategory(page);
  await tapButton(page, 'Upload a document');
  await choosePdf(page, `${LONG_TITLE.replaceAll(' ', '_')}.pdf`);
  await captureExtremeContent(page, 'UploadDocument');
  await interceptEndpoint(page, endpoints.uploadDocument, 503);
  await tapButton(page, 'Upload');
  await uploadPdf(page, 'Audit report.pdf');
  await expect(page.getByRole('progressbar', { name: 'Uploading Audit report' })).toBeVisible();
  await expect(getText(page, 'Trying again soon')).toBeVisible();
  await captureExtremeContent(page, 'DocumentCategory');
});
