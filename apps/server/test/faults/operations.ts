import { randomUUID } from 'node:crypto';
import { endpoints, formatCents } from '@hoa/contract';
import { createCharge, getLedger, recordCheck } from '../../dev/factories';
import { TEST_NUMBERS } from '../../dev/fakes/test-payment-methods';
import { createPdfFile, createPhotoFile } from '../support/files';
import { buildWebhookRequest } from '../support/stripe';
import {
  closeMonthDuringPostings,
  depositPayment,
  matchExpenseToBankFile,
  recordIncomeAndTransfer,
} from './accounting';
import { runSecretElection } from './voting';

// An operation gets a unique `label` and `amountCents`, and adds to `expected` what its acknowledgment promises.

/** Exceeds the payments of one pass through `OPERATIONS`, so that a unit always has something to pay. */
const CHARGE_MULTIPLIER = 100;

function expectReceipt({ expected, resident, amountCents }) {
  expected.emails.push(`${resident.user.email}: Receipt for your ${formatCents(amountCents)} payment`);
}

async function postCharge({ unit, label, amountCents, today, expected }) {
  const fields = { type: 'other', memo: label, amountCents: amountCents * CHARGE_MULTIPLIER, dueDate: today };
  await createCharge(unit, { id: randomUUID(), ...fields });
  expected.records.push(`charge: ${label}`);
}

async function payByCheck(step) {
  const { unit, label, amountCents, today, expected } = step;
  const check = await recordCheck(unit, { id: randomUUID(), memo: label, amountCents, receivedOn: today });
  expected.records.push(`payment: ${label}`);
  expectReceipt(step);
  await depositPayment(step, check);
}

/** Completes the payment sheet without telling the server, as when the phone loses its connection. */
async function submitPayment(step, testNumber = TEST_NUMBERS.approvedCard) {
  const { stripe, unit, resident, amountCents } = step;
  const input = { id: randomUUID(), unitId: unit.id, chargeIds: [], amountCents };
  const { paymentRef } = await resident.call(endpoints.createPayment, input);
  stripe.confirmPayment(paymentRef, testNumber);
  expectReceipt(step);
  return paymentRef;
}

async function payByCard(step) {
  return step.resident.call(endpoints.confirmPayment, { paymentRef: await submitPayment(step) });
}

async function payByBank(step) {
  const paymentRef = await submitPayment(step, TEST_NUMBERS.approvedBank);
  await step.resident.call(endpoints.confirmPayment, { paymentRef });
  step.stripe.settleBankDebit(paymentRef);
}

/** Refunds a third, so that Stripe would accept a duplicate. */
async function refundInApp(step) {
  const { entryId } = await payByCard(step);
  const amountCents = Math.floor(step.amountCents / 3);
  await step.board.call(endpoints.refundPayment, {
    id: randomUUID(),
    entryId,
    amountCents,
    reason: 'Overpaid',
  });
  step.expected.refundCount += 1;
}

async function refundInStripeDashboard(step) {
  step.stripe.createRefund(await submitPayment(step), step.amountCents);
  step.expected.refundCount += 1;
}

async function submitRequest({ resident, board, label, expected }) {
  const id = randomUUID();
  await resident.call(endpoints.createRequest, { id, title: label, category: 'landscaping' });
  expected.records.push(`request: ${label}`);
  expected.pushes.push(`${board.deviceToken}: new_request ${id}`);
  return id;
}

async function commentOnRequest(step) {
  const { board, resident, label, expected } = step;
  const requestId = await submitRequest(step);
  await board.call(endpoints.createRequestComment, { id: randomUUID(), requestId, text: label });
  expected.records.push(`comment: ${label}`);
  expected.pushes.push(`${resident.deviceToken}: comment ${requestId}`);
}

async function uploadRequestPhoto(step) {
  const requestId = await submitRequest(step);
  const file = await createPhotoFile({ width: 80, height: 60 });
  await step.resident.call(endpoints.uploadRequestPhoto, { id: randomUUID(), requestId, file });
  step.expected.records.push(`photo: ${requestId}`);
}

async function uploadDocument({ board, label, expected }) {
  const file = createPdfFile(200_000);
  await board.call(endpoints.uploadDocument, { id: randomUUID(), title: label, category: 'other', file });
  expected.records.push(`document: ${label}`);
}

async function postAnnouncement({ board, households, label, expected }) {
  const id = randomUUID();
  await board.call(endpoints.createAnnouncement, { id, title: label, text: 'The pool opens on Saturday.' });
  expected.records.push(`announcement: ${label}`);
  for (const { resident } of households) {
    expected.emails.push(`${resident.user.email}: ${label}`);
    expected.pushes.push(`${resident.deviceToken}: announcement ${id}`);
  }
}

function readLedger({ unit }) {
  return getLedger(unit);
}

export async function deliverWebhook({ transport }, event) {
  const { statusCode } = await transport(buildWebhookRequest(event));
  if (statusCode !== 204) {
    throw new Error(`Webhook was refused: type=${event.type}, statusCode=${statusCode}`);
  }
}

/** Removes the undelivered events from the Stripe stand-in and delivers them in order. */
export async function deliverPendingWebhooks({ stripe, transport }) {
  for (const event of stripe.events.splice(0)) {
    await deliverWebhook({ transport }, event);
  }
}

export const OPERATIONS = [
  postCharge,
  payByCard,
  runSecretElection,
  commentOnRequest,
  payByCheck,
  closeMonthDuringPostings,
  uploadDocument,
  refundInApp,
  matchExpenseToBankFile,
  recordIncomeAndTransfer,
  postAnnouncement,
  payByBank,
  uploadRequestPhoto,
  refundInStripeDashboard,
  readLedger,
  submitPayment,
  deliverPendingWebhooks,
];
