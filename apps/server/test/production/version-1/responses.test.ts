import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isEqual, isPlainObject, uniq } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../../dev/environment';
import { extractPdfText } from '../../support/pdf';
import { recordedResponses, setUpUpgradedDatabase } from './support';

/** Each key is an excerpt from CHANGELOG.md. An array is named alone when it has other items. */
const CHANGED_FIELDS_BY_EXCERPT = {
  "gives 10 days' notice of a higher or earlier debit": ['getAutopay.body.consentText'],
  'Members counts each person once': [
    'getMemberSummary.body.counts.all',
    'getMemberSummary.body.counts.not_on_app',
  ],
  'Home marks a canceled event': ['getResidentDashboard.body.events'],
  'An earlier receipt shows the balance and paid charges': ['getReceiptPdf.pdfText'],
  'statements have a pay link or QR code': ['downloadStatement.pdfText', 'downloadOwingStatements.pdfText'],
  "A statement's `chargedCents` no longer includes reversals": [
    'getStatement.body.chargedCents',
    'getStatement.body.paidCents',
  ],
  'A charge that a processing bank payment covers is not shown as late': [
    'getAgingReport.body.items[].daysOverdue',
    'getBoardDashboard.body.overdue.accountCount',
    'getBoardDashboard.body.overdue.accounts',
    'getBoardDashboard.body.overdue.overdueCents',
    'getUnit.body.daysOverdue',
    'listReminderAccounts.body.items',
    'listReminderAccounts.body.summary.accountCount',
    'listReminderAccounts.body.summary.overdueCents',
    'listUnits.body.items[].daysOverdue',
    'listUnits.body.summary.counts.overdue',
    'listUnits.body.summary.overdueCents',
  ],
  'Reminders go on paper to owners who need it': [
    'listReminderAccounts.body.summary.readyCount',
    'listReminderAccounts.body.summary.unreachableCount',
  ],
  'The latest daily report stays current through the day': [
    'getBoardDashboard.body.dailyReport.itemCount',
    'getBoardDashboard.body.dailyReport.items',
    'getBoardDashboard.body.dailyReport.pendingCount',
    'getDailyReport.body.itemCount',
    'getDailyReport.body.items',
    'getDailyReport.body.pendingCount',
    'listDailyReports.body.items[].itemCount',
  ],
  "Draft events and residents' requests are confidential on an agenda": [
    'downloadMinutesPreview.pdfText',
    'getMeeting.body.agendaItems[].isConfidential',
    'getMinutesPreview.body.agendaItems',
    'getMinutesPreview.body.confidentialSummary',
  ],
  'A `previewHash` from before the upgrade': ['getMinutesPreview.body.previewHash'],
  'A new notice says that no fine comes before': [
    'downloadNoticePreview.pdfText',
    'getNoticePreview.body.sections[].text',
  ],
  'Notification preferences have new kinds': ['getNotificationPreferences.body.preferences'],
};
const CHANGED_FIELDS = Object.values(CHANGED_FIELDS_BY_EXCERPT).flat();

/** From the letterhead through the amount paid. */
const RECEIPT_HEADER_PATTERN = /^.*? Balance after paying \S+/;

const { startUpgradedServer } = setUpUpgradedDatabase();
const responsePairs = [];

/** Returns the response in the format of `recorded`. */
async function replayRequest(server, recorded) {
  const { statusCode, bytes } = await server.callers[recorded.caller].download(recorded.path);
  if (statusCode !== recorded.statusCode) {
    return { ...recorded, statusCode };
  }
  return {
    ...recorded,
    body: recorded.body && JSON.parse(bytes),
    sha256: recorded.sha256 && hash('sha256', bytes),
    pdfText: recorded.pdfText && (await extractPdfText(bytes)),
    csvText: recorded.csvText && bytes.toString(),
  };
}

function listItemIds(items) {
  return items.map((item) => item.id ?? item.ownershipId);
}

/** A field that only `actual` has is not a difference. */
function listDifferences(field, recorded, actual) {
  if (isPlainObject(recorded) && isPlainObject(actual)) {
    return Object.keys(recorded).flatMap((key) =>
      listDifferences(`${field}.${key}`, recorded[key], actual[key]),
    );
  }
  if (
    Array.isArray(recorded) &&
    Array.isArray(actual) &&
    isEqual(listItemIds(recorded), listItemIds(actual))
  ) {
    return recorded.flatMap((item, index) => listDifferences(`${field}[]`, item, actual[index]));
  }
  return recorded === actual ? [] : [{ field, recorded, actual }];
}

function listResponsePairs(operationId) {
  return responsePairs.filter(({ recorded }) => recorded.operationId === operationId);
}

function listResponseDifferences(pairs) {
  return pairs.flatMap(({ recorded, actual }) => listDifferences(recorded.operationId, recorded, actual));
}

beforeAll(async () => {
  const server = await startUpgradedServer();
  try {
    for (const recorded of recordedResponses) {
      responsePairs.push({ recorded, actual: await replayRequest(server, recorded) });
    }
  } finally {
    await server.stop();
  }
});

test.each(uniq(recordedResponses.map(({ operationId }) => operationId)))(
  '%s responds as in version 1, apart from the listed changes',
  (operationId) => {
    const differences = listResponseDifferences(listResponsePairs(operationId));

    expect(differences.filter(({ field }) => !CHANGED_FIELDS.includes(field))).toEqual([]);
  },
);

test('every receipt keeps its date, number, owners and amount', () => {
  const pairs = listResponsePairs('getReceiptPdf');
  const getHeader = ({ pdfText }) => pdfText.match(RECEIPT_HEADER_PATTERN)[0];

  expect(pairs.map(({ actual }) => getHeader(actual))).toEqual(
    pairs.map(({ recorded }) => getHeader(recorded)),
  );
});

test('every notification preference keeps its value', () => {
  const [{ recorded, actual }] = listResponsePairs('getNotificationPreferences');

  expect(actual.body.preferences).toEqual(expect.arrayContaining(recorded.body.preferences));
});

test('every field that is listed as changed has changed', () => {
  const fields = listResponseDifferences(responsePairs).map(({ field }) => field);

  expect(CHANGED_FIELDS.filter((field) => !fields.includes(field))).toEqual([]);
});

test('the changelog has every listed change', async () => {
  const changelog = await readFile(path.join(REPOSITORY_DIRECTORY, 'CHANGELOG.md'), 'utf8');

  expect(Object.keys(CHANGED_FIELDS_BY_EXCERPT).filter((excerpt) => !changelog.includes(excerpt))).toEqual(
    [],
  );
});
