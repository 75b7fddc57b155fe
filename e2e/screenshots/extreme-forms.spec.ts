import { endpoints } from '@hoa/contract';
import { createPdfFile } from '../../apps/server/dev/sample-files';
import { payOnline } from '../../apps/server/dev/payment-factories';
import {
  expect,
  FACTORY_PASSWORD,
  fillFields,
  getButton,
  openFromTab,
  recordCheck,
  tapButton,
} from '../support';
import {
  captureOnNarrowPhone,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  LONG_NAME,
  test,
} from '../support/screenshots';

const LONG_TEXT = 'Resurface North Willow Creek Drive and both lots for $123,456.78';
const LARGE_AMOUNT = '123456.78';
const LEDGER_PATH = ['Dues', /^1428/];
const UNIT_PATH = [...LEDGER_PATH, 'Unit details'];
const REQUEST_PATH = ['Requests', /Resurface/];

function createRequest({ resident }) {
  return resident.call(endpoints.createRequest, { title: LONG_TEXT, category: 'other' });
}

/** `path` is a tab's name and the buttons that lead from it to the form. `createData` takes the extreme community. */
const FORMS = {
  AddUnits: {
    path: ['Dues', 'Manage dues', 'Add units'],
    values: { 'Unit number or address': '1430 North Willow Creek Drive', Dues: LARGE_AMOUNT },
    submitLabel: 'Add unit',
    successText: 'Drive added',
  },
  UnitEditor: { path: [...UNIT_PATH, 'Edit'], submitLabel: 'Save', successText: 'Drive saved' },
  ResidentEditor: { path: [...UNIT_PATH, /^Maximiliana/], submitLabel: 'Save', successText: 'María saved' },
  LinkUnit: { path: [...UNIT_PATH, 'This is my home'], submitLabel: /^Link 1428/, successText: 'is linked' },
  AddCharge: { path: [...LEDGER_PATH, 'Add charge'], submitLabel: 'Post charge', successText: 'added:' },
  AddCredit: {
    path: [...LEDGER_PATH, 'Add credit'],
    values: { Amount: LARGE_AMOUNT, Reason: LONG_TEXT },
    submitLabel: 'Post credit',
    successText: 'Credit added',
  },
  VoidEntry: {
    path: [...LEDGER_PATH, /^December dues/, 'Void this charge'],
    values: { Reason: LONG_TEXT },
    submitLabel: 'Void this charge',
    successText: 'Voided by',
  },
  ReversePayment: {
    createData: ({ unit }) => recordCheck(unit, { amountCents: 12345678, receivedOn: '2027-02-04' }),
    path: [...LEDGER_PATH, /^Payment/, 'The check was returned'],
    submitLabel: 'Record the return',
    successText: 'Related',
  },
  Refund: {
    createData: ({ unit, resident }) => payOnline(unit, resident),
    path: [...LEDGER_PATH, /^Payment.*Visa/, 'Refund'],
    values: { Reason: LONG_TEXT },
    submitLabel: 'Send refund',
    successText: 'refunded to',
  },
  CommunityEditor: {
    path: ['More', /^Community/, 'Edit'],
    submitLabel: 'Save changes',
    successText: 'Changes saved',
  },
  EditName: {
    path: ['More', /^Settings/, /Maximiliana/],
    submitLabel: 'Save name',
    successText: 'Name saved',
  },
  ChangePassword: {
    path: ['More', /^Settings/, 'Password'],
    values: { 'Current password': FACTORY_PASSWORD, 'New password': LONG_TEXT },
    submitLabel: 'Save password',
    successText: 'Password changed',
  },
  EditAnnouncement: {
    createData: ({ community }) =>
      community.board.call(endpoints.createAnnouncement, {
        title: LONG_TEXT,
        text: LONG_TEXT,
        pinnedUntil: '2027-09-22',
      }),
    path: ['More', /^Announcements/, /^Resurface/, 'Manage announcement', /^Edit/],
    submitLabel: 'Save changes',
    successText: 'Announcement saved',
  },
  EditDocument: {
    createData: ({ community }) =>
      community.board.call(endpoints.uploadDocument, {
        title: LONG_TEXT,
        category: 'other',
        file: createPdfFile(86_016),
      }),
    path: ['More', /^Documents/, /^Resurface/, 'Manage document', /^Edit/],
    submitLabel: 'Save changes',
    successText: 'Changes saved',
  },
  MeetingEditor: {
    path: ['More', /^Meetings/, 'Plan a meeting'],
    values: { 'Where is it?': LONG_ADDRESS },
    submitLabel: 'Create meeting',
    successText: 'Meeting created',
  },
  AgendaItemEditor: {
    createData: ({ community }) => community.board.call(endpoints.createMeeting, { date: '2027-03-18' }),
    path: ['More', /^Meetings/, /March board meeting/, 'Add an item'],
    values: { 'What is it about?': LONG_TEXT },
    submitLabel: 'Add to the agenda',
    successText: 'Agenda saved',
  },
  AssignRequest: {
    createData: createRequest,
    path: [...REQUEST_PATH, /Assign a contractor/],
    values: { 'Who will do the work?': LONG_NAME },
    submitLabel: 'Save',
    successText: 'is assigned',
  },
  CloseDuplicate: {
    createData: createRequest,
    path: [...REQUEST_PATH, 'Request options', 'Close as a duplicate'],
    values: { Reason: LONG_TEXT },
    submitLabel: 'Close as a duplicate',
    successText: 'Closed as a duplicate',
  },
};

for (const [routeName, { createData, path, values = {}, submitLabel, successText }] of Object.entries(
  FORMS,
)) {
  test(`${routeName} with extreme content, then saved`, async ({ openApp, server }) => {
    const extremeData = await createExtremeCommunity(server);
    await createData?.(extremeData);
    const page = await openApp(extremeData.community.board);
    await openFromTab(page, ...path);
    await expect(page.getByRole('dialog')).toBeHidden();
    await fillFields(page, values);
    await expect(getButton(page, submitLabel)).toBeVisible();
    await captureOnNarrowPhone(page, routeName);
    await tapButton(page, submitLabel);
    await captureWithText(page, successText, routeName, 'success');
  });
}
