import { buffer } from 'node:stream/consumers';
import {
  buildFileName,
  COLLECTION_LETTER_KINDS,
  describeLetterOutcome,
  formatBalance,
  formatCents,
  formatCount,
  formatDate,
  formatLetterName,
  formatNames,
  formatUnitName,
  getActivePlan,
  getCalendarDate,
  joinDetails,
  MAILING_METHOD_LABELS,
  type CalendarDate,
  type Community,
  type DebtCollection,
  type LetterDetail,
  type LetterKind,
  type OpenCharge,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import {
  concatenatePdfs,
  PDF_CONTENT_TYPE,
  renderPdf,
  type Block,
  type Detail,
  type Letter,
} from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { getLetter, openLetterPdf, type AccessibleLetter } from '../../platform/letters';
import { buildStatementLetter, getStatementOfOwnership, type PrintableStatement } from '../statements';
import { buildChargeTable } from './letter-texts';
import { getDebtCollection, listOverdueCharges } from './queries';

const ENCLOSED_KINDS: LetterKind[] = [...COLLECTION_LETTER_KINDS, 'payment_plan', 'account_update'];

type EnclosedLetter = AccessibleLetter & LetterDetail;

interface Referral {
  ownershipId: string;
  takenOn: CalendarDate;
  voteDate: CalendarDate;
  attorneyName: string;
}

interface ReferralFacts {
  referral: Referral;
  community: Community;
  collection: DebtCollection;
  charges: OpenCharge[];
  statement: PrintableStatement;
  letters: EnclosedLetter[];
  streetAddress: string | null;
}

function getReferral(database: Database, communityId: string, id: string): Promise<Referral> {
  return database
    .selectFrom('collectionSteps')
    .select(['ownershipId', 'takenOn', 'voteDate', 'attorneyName'])
    .where((builder) => builder.and({ communityId, id, kind: 'referral', withdrawnOn: null }))
    .$narrowType<{ voteDate: NotNull }>()
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

async function listEnclosedLetters(
  database: Database,
  member: Member,
  ownershipId: string,
): Promise<EnclosedLetter[]> {
  const rows = await database
    .selectFrom('letters')
    .select('id')
    .where('ownershipId', '=', ownershipId)
    .where(isAnyOf('kind', ENCLOSED_KINDS))
    .orderBy('number')
    .execute();
  const letters = [];
  for (const { id } of rows) {
    letters.push(await getLetter(database, member, id));
  }
  return letters;
}

async function getReferralFacts(
  database: Database,
  member: Member,
  referralId: string,
): Promise<ReferralFacts> {
  const { communityId, today } = member;
  const referral = await getReferral(database, communityId, referralId);
  const { ownershipId } = referral;
  const collection = await getDebtCollection(database, today, ownershipId);
  const [community, charges, statement, letters, { streetAddress }] = await Promise.all([
    getCommunity(database, communityId),
    listOverdueCharges(database, collection),
    getStatementOfOwnership(database, { ownershipId }, today),
    listEnclosedLetters(database, member, ownershipId),
    database
      .selectFrom('units')
      .select('streetAddress')
      .where('id', '=', collection.unitId)
      .executeTakeFirstOrThrow(),
  ]);
  return { referral, community, collection, charges, statement, letters, streetAddress };
}

function buildDateDetail(label: string, date: CalendarDate | null): Detail | null {
  return date === null ? null : { label, value: formatDate(date, 'long') };
}

function buildProofOfDelivery(letter: EnclosedLetter, timeZone: string): Block[] {
  const { mailingAddress, emailedAt, acknowledgedAt } = letter;
  const outcome = describeLetterOutcome(letter);
  const mailings = letter.mailings.map(({ method, mailedOn, trackingNumber }) => ({
    label: MAILING_METHOD_LABELS[method],
    value: joinDetails([formatDate(mailedOn, 'long'), trackingNumber && `tracking number ${trackingNumber}`]),
  }));
  const details = compact([
    buildDateDetail('Issued', letter.issuedOn),
    mailingAddress !== null && { label: 'Addressed to', value: mailingAddress },
    ...(mailings.length > 0 ? mailings : [{ label: 'Mail', value: 'No mailing is recorded' }]),
    buildDateDetail('E-mailed', emailedAt && getCalendarDate(emailedAt, timeZone)),
    buildDateDetail('Opened', letter.openedOn),
    buildDateDetail('Acknowledged', acknowledgedAt && getCalendarDate(acknowledgedAt, timeZone)),
    outcome !== null && { label: 'Status', value: outcome },
  ]);
  return [
    { type: 'heading', text: `${letter.title} (${formatLetterName(letter).toLowerCase()})` },
    { type: 'details', details },
  ];
}

function listOwnerDetails({ referral, collection, statement, streetAddress }: ReferralFacts): Detail[] {
  const { hold } = collection;
  return compact([
    { label: 'Owners', value: formatNames(collection.ownerNames) || 'Not on file' },
    { label: 'Property', value: streetAddress ?? formatUnitName(collection.unitLabel) },
    { label: 'Mailing address', value: statement.mailingAddress ?? 'Not on file' },
    buildDateDetail('Sold', statement.closedOn),
    referral.attorneyName !== '' && { label: 'Attorney', value: referral.attorneyName },
    buildDateDetail('Referred', referral.takenOn),
    buildDateDetail('Payment plan since', getActivePlan(collection)?.startDate ?? null),
    hold &&
      buildDateDetail(hold.reason === 'bankruptcy' ? 'Bankruptcy filed' : 'On hold since', hold.startDate),
  ]);
}

function buildCover(facts: ReferralFacts): Letter {
  const { referral, community, collection, charges, statement, letters } = facts;
  const unitName = formatUnitName(collection.unitLabel);
  const subtitle = `${unitName}, as of ${formatDate(collection.today, 'long')}`;
  const figures = [
    { label: 'Past due', value: formatCents(collection.overdueCents) },
    { label: 'Balance', value: formatBalance(statement.closingBalanceCents) },
    { label: "Board's vote", value: formatDate(referral.voteDate, 'long') },
  ];
  return {
    sender: { name: community.name, address: community.mailingAddress },
    footer: joinDetails(['Referral', unitName]),
    blocks: [
      { type: 'title', text: 'Referral for collection', subtitle },
      { type: 'highlight', details: figures },
      { type: 'details', details: listOwnerDetails(facts) },
      {
        type: 'paragraph',
        text: `This file has the proof of mailing, the whole ledger and ${formatCount(letters.length, 'letter')}. It is not a lien.`,
      },
      { type: 'heading', text: 'Past-due charges' },
      { type: 'table', ...buildChargeTable(charges) },
      { type: 'pageBreak' },
      { type: 'title', text: 'Proof of mailing', subtitle: "From the board's records" },
      ...letters.flatMap((letter) => buildProofOfDelivery(letter, community.timeZone)),
    ],
  };
}

export async function downloadReferral(
  context: Context,
  member: Member,
  referralId: string,
): Promise<FileResponse> {
  const facts = await getReferralFacts(context.database, member, referralId);
  const title = `Referral ${formatUnitName(facts.collection.unitLabel)}`;
  const ledger = await buildStatementLetter(facts.statement, facts.community, member.today);

  async function* generatePdfs(): AsyncGenerator<Buffer> {
    yield await renderPdf(context, member, {
      title,
      createdAt: member.now,
      letters: [buildCover(facts), ledger],
    });
    for (const letter of facts.letters) {
      const { content } = await openLetterPdf(context, member, letter);
      yield Buffer.isBuffer(content) ? content : await buffer(content);
    }
  }

  return {
    content: concatenatePdfs(context, member, { title, pdfs: generatePdfs() }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
