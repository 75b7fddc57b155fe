import {
  buildFileName,
  buildHttpRequest,
  canActAsOwner,
  canViewBoardRecords,
  endpoints,
  formatLetterName,
  type LetterDetail,
  type PaperReason,
  type PhotoSize,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Actor, Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE } from '../../../pdf';
import { buildPhoto, listAttachments } from '../attachments';
import { openDownload, openPhotoDownload } from '../files';
import { listDeliveries } from '../notifications';
import { listLetterTenants } from './copies';
import { listLetterEvents } from './history';
import { renderIssuedLetter } from './letter-pdf';
import { getAccessibleLetter, type AccessibleLetter } from './lists';
import { listLetterMailings } from './mailings';
import { getLetterContent, isCurrentLetter, type LetterRecord } from './queries';
import { listLetterResponses } from './responses';

type Correspondence = Pick<LetterDetail, 'responses' | 'mailings' | 'tenants' | 'history' | 'replacementId'>;

const HIDDEN_FROM_TENANT = {
  recipients: [],
  mailingAddress: null,
  paperReason: null,
  isCertified: false,
  isMailingCanceled: false,
  replacementId: null,
  responses: [],
  mailings: [],
  tenants: [],
  history: [],
} satisfies Partial<LetterDetail>;

async function findReplacementId(database: Database, letter: LetterRecord): Promise<string | null> {
  if (!letter.isReplaced) {
    return null;
  }
  const replacement = await database
    .selectFrom('letters')
    .select('id')
    .where((builder) => builder.and(pick(letter, ['kind', 'matterId', 'ownershipId'])))
    .where(isCurrentLetter)
    .executeTakeFirst();
  return replacement?.id ?? null;
}

async function getCorrespondence(
  database: Database,
  member: Member,
  letter: LetterRecord,
): Promise<Correspondence> {
  const isBoardView = canViewBoardRecords(member);
  const [responses, mailings, tenants, history, replacementId] = await Promise.all([
    listLetterResponses(database, letter.communityId, { letterId: letter.id }),
    listLetterMailings(database, letter.id),
    isBoardView ? listLetterTenants(database, letter) : [],
    isBoardView ? listLetterEvents(database, letter.id) : [],
    findReplacementId(database, letter),
  ]);
  return { responses, mailings, tenants, history, replacementId };
}

/** For a letter that needed no paper when it was addressed. */
function getFallbackPaperReason({ needsMailing, deliveredOn }: LetterRecord): PaperReason | null {
  if (!needsMailing) {
    return null;
  }
  return deliveredOn === null ? 'held' : 'unopened';
}

export async function getLetter(
  database: Database,
  member: Member,
  letterId: string,
): Promise<AccessibleLetter & LetterDetail> {
  const parameters = { communityId: member.communityId, letterId };
  const letter = await getAccessibleLetter(database, member, letterId);
  const [content, attachments, deliveries] = await Promise.all([
    getLetterContent(database, letter),
    listAttachments(database, { column: 'letterId', id: letterId }),
    listDeliveries(database, member.communityId, [letterId]),
  ]);
  const sharedFields = {
    ...letter,
    ...pick(content, ['details', 'sections']),
    authorName: content.issuerName,
    isRecipient: canActAsOwner(member, letter.ownershipId),
    photos: content.photos.map(({ fileId }) =>
      buildPhoto(endpoints.downloadLetterPhoto, { ...parameters, photoId: fileId }),
    ),
    attachments: attachments.map((attachment) => ({
      ...attachment,
      url: buildHttpRequest(endpoints.downloadLetterAttachment, {
        ...parameters,
        attachmentId: attachment.id,
      }).path,
    })),
  };
  if (letter.isTenantCopy) {
    return { ...sharedFields, ...HIDDEN_FROM_TENANT };
  }
  return {
    ...sharedFields,
    ...pick(content, ['mailingAddress', 'isMailingCanceled']),
    ...(await getCorrespondence(database, member, letter)),
    recipients: content.recipients.map((recipient) => ({
      ...recipient,
      emailStatus: deliveries.find(({ destination }) => destination === recipient.email)?.status,
    })),
    paperReason: content.paperNeed ?? getFallbackPaperReason(letter),
    isCertified: content.paperRule === 'certified',
  };
}

/** The caller has checked access to `letter`. */
export async function openLetterPdf(
  context: Context,
  actor: Actor,
  letter: LetterRecord,
): Promise<FileResponse> {
  const { database, fileStore } = context;
  if (letter.fileId === null) {
    return {
      content: await renderIssuedLetter(context, actor, letter),
      contentType: PDF_CONTENT_TYPE,
      fileName: buildFileName(formatLetterName(letter), 'pdf'),
    };
  }
  const file = await database
    .selectFrom('files')
    .select(['path', 'contentType', 'sizeBytes'])
    .where('id', '=', letter.fileId)
    .executeTakeFirstOrThrow();
  return openDownload(fileStore, file, formatLetterName(letter));
}

/** The caller has checked access to `letter`. */
export async function openLetterPhoto(
  { database, fileStore }: Context,
  letter: LetterRecord,
  photoId: string,
  size: PhotoSize,
): Promise<FileResponse> {
  const file = await database
    .selectFrom('letterPhotos')
    .innerJoin('files', 'files.id', 'letterPhotos.fileId')
    .select(['path', 'thumbnailPath'])
    .where((builder) => builder.and({ letterId: letter.id, fileId: photoId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openPhotoDownload(fileStore, file, size);
}
