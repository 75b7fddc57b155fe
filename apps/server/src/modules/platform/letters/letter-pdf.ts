import { buildFileName, formatCount, formatDate, formatNames, formatUnitName } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import {
  listUnprintableCharacters,
  PDF_CONTENT_TYPE,
  renderPdf,
  type Block,
  type Letter,
} from '../../../pdf';
import type { LetterContent } from './drafts';

function buildOpening(content: LetterContent, number: number | null): Block[] {
  const unitName = formatUnitName(content.unitLabel);
  const recipientNames = formatNames(content.recipients.map(({ name }) => name));
  return [
    {
      type: 'address',
      lines: [recipientNames || 'Owner', content.mailingAddress ?? unitName],
      details: [
        { label: 'Notice number', value: number === null ? 'Not issued yet' : String(number) },
        { label: 'Date', value: formatDate(content.issuedOn, 'long') },
        { label: 'Home', value: unitName },
      ],
    },
    {
      type: 'title',
      text: number === null ? `${content.title} (preview)` : content.title,
      subtitle: content.subject,
    },
    { type: 'highlight', details: content.details },
  ];
}

function buildBody({ sections, issuerName, communityName }: LetterContent): Block[] {
  const issuer = issuerName === null ? 'Issued' : `Issued by ${issuerName}`;
  return [
    ...sections.flatMap(({ heading, text, quote }): Block[] => [
      { type: 'heading', text: heading },
      { type: 'paragraph', text },
      ...(quote ? [{ type: 'quote', text: quote } as const] : []),
    ]),
    { type: 'paragraph', style: 'strong', text: `${issuer} for the board of ${communityName}` },
  ];
}

function buildEnclosures(jpegs: Buffer[]): Block[] {
  if (jpegs.length === 0) {
    return [];
  }
  const photos = jpegs.map((jpeg, index) => ({ jpeg, caption: `Photo ${index + 1} of ${jpegs.length}` }));
  return [
    { type: 'heading', text: `Enclosed: ${formatCount(jpegs.length, 'photo')}` },
    { type: 'photos', photos },
  ];
}

function formatPdfTitle(number: number | null): string {
  return `Notice ${number ?? 'preview'}`;
}

function buildPdfLetter(content: LetterContent, number: number | null, jpegs: Buffer[]): Letter {
  return {
    sender: { name: content.communityName, address: content.communityAddress },
    footer: `${formatPdfTitle(number)} · ${formatUnitName(content.unitLabel)}`,
    blocks: [...buildOpening(content, number), ...buildBody(content), ...buildEnclosures(jpegs)],
  };
}

export function listUnprintableLetterCharacters(
  context: Context,
  actor: Actor,
  content: LetterContent,
): Promise<string[]> {
  return listUnprintableCharacters(context, actor, buildPdfLetter(content, null, []));
}

/** With `number` null, the letter is marked as a preview. */
export async function renderLetterPdf(
  context: Context,
  actor: Actor,
  content: LetterContent,
  number: number | null,
): Promise<Buffer> {
  const jpegs = await Promise.all(content.photos.map((photo) => context.fileStore.readFile(photo.path)));
  return renderPdf(context, actor, {
    title: formatPdfTitle(number),
    createdAt: actor.now,
    letters: [buildPdfLetter(content, number, jpegs)],
  });
}

export async function openLetterPreview(
  context: Context,
  actor: Actor,
  content: LetterContent,
): Promise<FileResponse> {
  return {
    content: await renderLetterPdf(context, actor, content, null),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(formatPdfTitle(null), 'pdf'),
  };
}
