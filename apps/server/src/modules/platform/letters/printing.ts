import {
  buildFileName,
  endpoints,
  formatDate,
  formatLetterName,
  formatUnitName,
  joinDetails,
  type EndpointRequest,
  type LetterToMail,
} from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import {
  concatenatePdfs,
  PDF_CONTENT_TYPE,
  readUploadAsPdf,
  renderPdf,
  type Letter,
  type RepeatedPdf,
  type UploadedPdf,
} from '../../../pdf';
import { getCommunity } from '../../people/communities';
import type { AttachedFile } from '../attachments';
import { selectMailingAddress } from './addressees';
import { buildAddressLines, renderIssuedLetter } from './letter-pdf';
import { getLetterRecord, selectNeedsMailing } from './queries';
import { selectEnvelopes } from './to-mail';

interface Envelope extends LetterToMail {
  /** False when the PDF has another address, or has it outside the window. */
  showsAddress: boolean;
  /** Null for a letter that is rendered when it is printed. */
  pdfPath: string | null;
  enclosures: AttachedFile[];
}

interface PrintRun {
  context: Context;
  member: Member;
  sender: Letter['sender'];
}

function listEnvelopes(
  database: Database,
  member: Member,
  numbers: number[] | undefined,
): Promise<Envelope[]> {
  const pdfPath = sql<string | null>`(select path from files where files.id = letters.file_id)`;
  const enclosures = database
    .selectFrom('attachments')
    .innerJoin('files', 'files.id', 'attachments.fileId')
    .select(['name', 'fileId', 'path', 'contentType', 'sizeBytes'])
    .where('letterId', '=', sql.ref<string>('letters.id'))
    .orderBy('sequenceNumber');
  const showsAddress = sql<boolean>`fits_window and letters.mailing_address is not distinct from ${selectMailingAddress()}`;
  const isIncluded =
    numbers === undefined
      ? sql<SqlBool>`${selectNeedsMailing(member.today)} and ${selectMailingAddress()} is not null`
      : sql<SqlBool>`number = any(${numbers})`;
  return selectEnvelopes(database, member.communityId)
    .select([showsAddress.as('showsAddress'), pdfPath.as('pdfPath')])
    .select(jsonArrayFrom(enclosures).as('enclosures'))
    .where(isIncluded)
    .execute();
}

function renderSheet({ context, member, sender }: PrintRun, sheet: Omit<Letter, 'sender'>): Promise<Buffer> {
  return renderPdf(context, member, {
    title: sheet.footer,
    createdAt: member.now,
    letters: [{ ...sheet, sender }],
  });
}

/** A letter is frozen, so an address that was added or changed later goes on a sheet in front of it. */
function renderAddressSheet(run: PrintRun, envelope: Envelope): Promise<Buffer> {
  const unitName = formatUnitName(envelope.unitLabel);
  const letterName = formatLetterName(envelope);
  return renderSheet(run, {
    footer: joinDetails([letterName, unitName]),
    recipient: {
      addressLines: buildAddressLines(envelope.ownerNames, envelope.mailingAddress ?? unitName),
      details: [],
    },
    blocks: [
      {
        type: 'paragraph',
        text: `${letterName}, dated ${formatDate(envelope.issuedOn, 'long')}, is enclosed.`,
      },
    ],
  });
}

async function readLetter({ context, member }: PrintRun, { id, pdfPath }: Envelope): Promise<Buffer> {
  return pdfPath === null
    ? renderIssuedLetter(context, member, await getLetterRecord(context.database, member, id))
    : context.fileStore.readFile(pdfPath);
}

function readEnclosure(run: PrintRun, { name, path, contentType }: AttachedFile): Promise<UploadedPdf> {
  const { context, member } = run;
  const renderFallback = (): Promise<Buffer> =>
    renderSheet(run, {
      footer: name,
      blocks: [
        { type: 'title', text: name },
        {
          type: 'paragraph',
          text: "This file couldn't be printed with your letter. Ask the board for a copy.",
        },
      ],
    });
  return readUploadAsPdf(context, member, { path, contentType }, renderFallback);
}

async function* generateParts(run: PrintRun, envelopes: Envelope[]): AsyncGenerator<Buffer | RepeatedPdf> {
  for (const envelope of envelopes) {
    if (!envelope.showsAddress) {
      yield await renderAddressSheet(run, envelope);
    }
    yield await readLetter(run, envelope);
    yield* envelope.enclosures.map((file) => ({ key: file.fileId, read: () => readEnclosure(run, file) }));
  }
}

/** Streams one PDF in which each letter is followed by its attachments. */
export async function downloadLettersToMail(
  context: Context,
  member: Member,
  { numbers, isOneSided }: EndpointRequest<typeof endpoints.downloadLettersToMail>,
): Promise<FileResponse> {
  const envelopes = await listEnvelopes(context.database, member, numbers);
  if (envelopes.length === 0) {
    throw new NotFoundError();
  }
  const { name, mailingAddress: address } = await getCommunity(context.database, member.communityId);
  const pdfs = generateParts({ context, member, sender: { name, address } }, envelopes);
  const title = `Letters to mail ${member.today}`;
  return {
    content: concatenatePdfs(context, member, { title, pdfs, isDuplex: !isOneSided }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
