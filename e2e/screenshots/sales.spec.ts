import { endpoints } from '@hoa/contract';
import { createCharge, createResident, createUnit, recordCheck } from '../../apps/server/dev/factories';
import { enrollInAutopay } from '../../apps/server/dev/payment-factories';
import { createViolation } from '../../apps/server/dev/violation-factories';
import { runLateFeeJob } from '../../apps/server/src/modules/money/dues';
import {
  fillFields,
  getText,
  openFromTab,
  openTab,
  pickDateTime,
  tapBackButton,
  tapButton,
} from '../support';
import { createExtremeLedger, createLedger, LONG_MAILING_ADDRESS, LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  LONG_NAME,
  test,
} from '../support/screenshots';

const BUYER = { name: 'Ines Duarte', email: 'ines@example.com' };
const MOVE_LABEL = 'Move to another unit or owner';

/** Unit 4B has something for every question of a sale that closed in February. */
async function createUnitForSale(server) {
  const { board, unit, resident } = await createLedger(server);
  await enrollInAutopay(unit, resident);
  await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });
  await createCharge(unit, {
    type: 'special_assessment',
    amountCents: 150000,
    dueDate: '2027-10-01',
    memo: 'New roof',
  });
  await resident.call(endpoints.createRequest, {
    unitId: unit.id,
    title: 'Gutter is loose',
    category: 'other',
  });
  await createViolation(unit);
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-03', checkNumber: '207' });
  return { board, unit, check };
}

function sellUnit(unit, fields) {
  const sale = { unitId: unit.id, closingDate: '2027-02-15', buyer: BUYER, ...fields };
  return unit.community.board.call(endpoints.transferUnit, sale);
}

test('SellUnit', async ({ openApp, server }) => {
  const page = await openApp((await createUnitForSale(server)).board);
  await openFromTab(page, 'Money', /^4B/, 'Unit details', /^Record a sale/);
  await captureWithText(page, 'Review sale', 'SellUnit');
  await tapButton(page, 'Review sale');
  await captureWithText(page, 'Enter a name.', 'SellUnit', 'invalid');
  await fillFields(page, { "Buyer's name": BUYER.name, "Buyer's e-mail": BUYER.email });
  await pickDateTime(page, 'Closing date', '2027-02-15');
  await tapButton(page, 'Review sale');
  await captureWithText(page, 'After the sale', 'SellUnit', 'review');
  await captureScrolledToText(page, BUYER.email, 'SellUnit', 'review-outcome');
  await captureSubmitStates(page, 'SellUnit', endpoints.transferUnit, 'Record sale');
});

test('SellUnit with extreme content, then saved', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeLedger(server)).board);
  await openFromTab(page, 'Money', /^1428/, 'Unit details', /^Record a sale/);
  await fillFields(page, { "Buyer's name": LONG_NAME, "Seller's new address": LONG_MAILING_ADDRESS });
  await captureExtremeContent(page, 'SellUnit');
  await pickDateTime(page, 'Closing date', '2027-01-15');
  await tapButton(page, 'Review sale');
  await getText(page, 'After the sale').waitFor();
  await captureExtremeContent(page, 'SellUnit', 'review');
  await tapButton(page, 'Record sale');
  await captureWithText(page, 'Sale recorded', 'SellUnit', 'success');
});

test('UndoSale', async ({ openApp, server }) => {
  const { board, unit, check } = await createUnitForSale(server);
  await sellUnit(unit, { paymentIds: [check.id] });
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^4B/, 'Unit details');
  await captureScrolledToText(page, 'This is my home', 'Unit', 'sold');
  await tapButton(page, /^Undo the sale/);
  await captureWithText(page, "The seller's ledger", 'UndoSale');
  await tapButton(page, 'Undo sale');
  await captureWithText(page, 'Give a reason.', 'UndoSale', 'invalid');
  await fillFields(page, { Reason: 'It was 4A that sold' });
  await captureSubmitStates(page, 'UndoSale', endpoints.undoSale, 'Undo sale');
});

test('UndoSale after the buyer has joined', async ({ openApp, server }) => {
  const { board, unit } = await createLedger(server);
  const { buyerOwnershipId } = await sellUnit(unit);
  await createResident({ ...unit, ownershipId: buyerOwnershipId }, { name: BUYER.name });
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^4B/, 'Unit details', /^Undo the sale/);
  await captureWithText(page, 'too late to undo', 'UndoSale', 'refused');
});

test('FormerOwner and UndoSale with extreme content, then undone', async ({ openApp, server }) => {
  const { board, unit } = await createExtremeLedger(server);
  const buyer = { name: BUYER.name };
  await sellUnit(unit, { closingDate: '2027-01-15', buyer, sellerMailingAddress: LONG_MAILING_ADDRESS });
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^1428/, 'Unit details', /Sold Jan 15/, 'Contact info');
  await getText(page, 'only about their own ledger').waitFor();
  await captureExtremeContent(page, 'FormerOwner');
  await tapBackButton(page);
  await tapBackButton(page);
  await tapButton(page, /^Undo the sale/);
  await fillFields(page, { Reason: LONG_TEXT });
  await getText(page, "The seller's ledger").waitFor();
  await captureExtremeContent(page, 'UndoSale');
  await tapButton(page, 'Undo sale');
  await captureWithText(page, 'is undone', 'UndoSale', 'success');
});

test('FormerOwner', async ({ openApp, server }) => {
  const { board, unit } = await createLedger(server);
  await sellUnit(unit, { sellerMailingAddress: '8 Harbor Road\nPortland, ME 04101' });
  await captureQueryStates({
    openApp,
    account: board,
    routeName: 'FormerOwner',
    endpoint: endpoints.getUnit,
    async navigate(page) {
      await openTab(page, 'Money');
      await fillFields(page, { 'Unit or name': 'Reyes' });
      await openFromTab(page, 'Money', /Dana Reyes/, 'Contact info');
    },
    expectedText: '8 Harbor Road',
  });
});

test('a former owner in a search and in the editor', async ({ openApp, server }) => {
  const { board, unit } = await createLedger(server);
  await sellUnit(unit, { closingDate: '2027-03-05', buyer: { name: 'Marco Reyes' } });
  const page = await openApp(board);
  await openTab(page, 'Money');
  await fillFields(page, { 'Unit or name': 'Reyes' });
  await captureWithText(page, 'Current owners', 'MoneyTab', 'former-owner');
  await openFromTab(page, 'Money', /Dana Reyes/, 'Contact info', /Edit e-mail/);
  await captureWithText(page, 'Receipts and reminders go here.', 'ResidentEditor', 'former-owner');
});

test('MovePayment', async ({ openApp, server }) => {
  const { board, unit } = await createLedger(server);
  const target = await createUnit(unit.community, { label: '7A' });
  await createResident(target, { name: 'Tom Ortiz' });
  await createCharge(target, { dueDate: '2027-02-01' });
  await runLateFeeJob(server.context);
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^4B/, /^Payment/, MOVE_LABEL);
  await captureWithText(page, 'The payment is here now', 'MovePayment');
  await tapButton(page, /^7A/);
  await captureWithText(page, 'Added to Unit 7A', 'MovePayment', 'preview');
  await tapButton(page, 'Move payment');
  await captureWithText(page, 'Give a reason.', 'MovePayment', 'invalid');
  await fillFields(page, { Reason: 'Misread the check' });
  await captureSubmitStates(page, 'MovePayment', endpoints.movePayment, 'Move payment');
});

test('MovePayment with extreme content, then saved', async ({ openApp, server }) => {
  const { board, unit } = await createExtremeLedger(server);
  await createResident(await createUnit(unit.community, { label: '1430 North Willow Creek Drive' }), {
    name: LONG_NAME,
  });
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^1428/, /^Payment/, MOVE_LABEL, /^1430/);
  await fillFields(page, { Reason: LONG_TEXT });
  await getText(page, /^Added to/).waitFor();
  await captureExtremeContent(page, 'MovePayment');
  await tapButton(page, 'Move payment');
  await captureWithText(page, /^Moved \$/, 'MovePayment', 'success');
});
