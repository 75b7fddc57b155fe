import {
  buildFileName,
  formatCount,
  formatDate,
  formatNames,
  formatUnitName,
  getLetterNoun,
  joinDetails,
  type LetterSection,
} from '@hoa/contract';
import { compact, partition, uniq } from 'es-toolkit';
import type { Actor, Context } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import type { FileStore } from '../../../interfaces/file-store';
import {
  listUnprintableCharacters,
  PDF_CONTENT_TYPE,
  renderPdf,
  type Block,
  type Detail,
  type Letter,
  type QrCodeBlock,
} from '../../../pdf';
import { listAttachments } from '../attachments';
import { createPayLinkBlock } from '../links';
import type { AddressedLetter, LetterContent, LetterDraft, LetterForm } from './drafts';
import { getLetterContent, type LetterRecord } from './queries';

export function buildAddressLines(ownerNames: string[], address: string): string[] {
  return [formatNames(ownerNames) || 'Owner', address];
}

/** With `number` null, names a preview. */
function formatPdfTitle({ kind }: LetterContent, number: number | null): string {
  return `${getLetterNoun(kind)} ${number ?? 'preview'}`;
}

function buildFrame(content: LetterContent, title: string): Pick<Letter, 'sender' | 'footer'> {
  return {
    sender: { name: content.communityName, address: content.communityAddress },
    footer: joinDetails([title, formatUnitName(content.unitLabel)]),
  };
}

export function listKeyFacts(details: Detail[], deadline: LetterDraft['deadline'] | null): Detail[] {
  return deadline
    ? [...details, { label: deadline.label, value: formatDate(deadline.date, 'long') }]
    : details;
}

export function formatSignature({
  issuerName,
  communityName,
}: Pick<LetterContent, 'issuerName' | 'communityName'>): string {
  const issuer = issuerName === null ? 'Issued' : `Issued by ${issuerName}`;
  return `${issuer} for the board of ${communityName}`;
}

function buildKeyFacts({ details, deadline, paperNeed }: LetterContent): Block[] {
  const allDetails = listKeyFacts(details, deadline);
  const blocks: Block[] = allDetails.length > 0 ? [{ type: 'highlight', details: allDetails }] : [];
  if (deadline !== undefined && paperNeed !== null) {
    const text = 'If this letter was mailed or handed to you after its date, you have that many more days.';
    blocks.push({ type: 'paragraph', style: 'caption', text });
  }
  return blocks;
}

function buildSection({ heading, text, quote = '', table }: LetterSection): Block[] {
  return compact<Block | false>([
    heading !== '' && { type: 'heading', text: heading },
    text !== '' && { type: 'paragraph', text },
    quote !== '' && { type: 'quote', text: quote },
    table !== undefined && { type: 'table', ...table },
  ]);
}

function buildBody(sections: LetterSection[], payLink: QrCodeBlock | undefined): Block[] {
  if (payLink === undefined) {
    return sections.flatMap(buildSection);
  }
  const [adjacentSections, otherSections] = partition(
    sections,
    (section) => section.isBesidePayLink === true,
  );
  return [
    ...otherSections.flatMap(buildSection),
    { ...payLink, sections: [...payLink.sections, ...adjacentSections] },
  ];
}

function buildClosing(content: LetterContent, jpegs: Buffer[]): Block[] {
  const { enclosureNames } = content;
  const blocks: Block[] = [{ type: 'paragraph', style: 'strong', text: formatSignature(content) }];
  if (enclosureNames.length > 0) {
    blocks.push({ type: 'paragraph', style: 'caption', text: `Enclosed: ${formatNames(enclosureNames)}` });
  }
  if (jpegs.length > 0) {
    const photos = jpegs.map((jpeg, index) => ({ jpeg, caption: `Photo ${index + 1} of ${jpegs.length}` }));
    blocks.push(
      { type: 'heading', text: `Enclosed: ${formatCount(jpegs.length, 'photo')}` },
      { type: 'photos', photos },
    );
  }
  return blocks;
}

function buildPdfLetter(
  content: LetterContent,
  number: number | null,
  jpegs: Buffer[],
  payLink?: QrCodeBlock,
): Letter {
  const { kind, title, subject, recipients, mailingAddress } = content;
  const unitName = formatUnitName(content.unitLabel);
  const ownerNames = recipients.map(({ name }) => name);
  return {
    ...buildFrame(content, formatPdfTitle(content, number)),
    recipient: {
      addressLines: buildAddressLines(ownerNames, mailingAddress ?? unitName),
      details: [
        {
          label: `${getLetterNoun(kind)} number`,
          value: number === null ? 'Not issued yet' : String(number),
        },
        { label: 'Date', value: formatDate(content.issuedOn, 'long') },
        { label: 'Home', value: unitName },
      ],
    },
    blocks: [
      { type: 'title', text: number === null ? `${title} (preview)` : title, subtitle: subject },
      ...buildKeyFacts(content),
      ...buildBody(content.sections, payLink),
      ...buildClosing(content, jpegs),
    ],
  };
}

function buildPdfForm(content: LetterContent, { name, blocks, isAnonymous }: LetterForm): Letter {
  const { sender, footer } = buildFrame(content, name);
  return { sender, footer: isAnonymous ? name : footer, blocks };
}

function buildPreviewLetters(letter: AddressedLetter, jpegs: Buffer[]): Letter[] {
  const { forms = [] } = letter;
  return [buildPdfLetter(letter, null, jpegs), ...forms.map((form) => buildPdfForm(letter, form))];
}

function readPhotos(fileStore: FileStore, { photos }: LetterContent): Promise<Buffer[]> {
  return Promise.all(photos.map((photo) => fileStore.readFile(photo.path)));
}

export async function listUnprintableLetterCharacters(
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
): Promise<string[]> {
  const parts = buildPreviewLetters(letter, []);
  const characterLists = await Promise.all(
    parts.map((part) => listUnprintableCharacters(context, actor, part)),
  );
  return uniq(characterLists.flat());
}

export async function renderLetterPdf(
  context: Context,
  actor: Actor,
  content: LetterContent,
  number: number,
  payLink?: QrCodeBlock,
): Promise<Buffer> {
  const letter = buildPdfLetter(content, number, await readPhotos(context.fileStore, content), payLink);
  return renderPdf(context, actor, {
    title: formatPdfTitle(content, number),
    createdAt: actor.now,
    letters: [letter],
  });
}

/** Renders a letter that has no stored PDF, as it was issued. Only its pay link is new. */
export async function renderIssuedLetter(
  context: Context,
  actor: Actor,
  letter: LetterRecord,
): Promise<Buffer> {
  const [content, attachments] = await Promise.all([
    getLetterContent(context.database, letter),
    listAttachments(context.database, { column: 'letterId', id: letter.id }),
  ]);
  const { ownershipId, deadline, number } = letter;
  const printedContent = {
    ...content,
    ...content.printedParties,
    deadline: deadline ? { label: deadline.label, date: deadline.printedDate } : undefined,
    enclosureNames: attachments.map(({ name }) => name),
  };
  return renderLetterPdf(
    context,
    actor,
    printedContent,
    number,
    await createPayLinkBlock(context, actor.communityId, ownershipId),
  );
}

export function renderFormPdf(
  context: Context,
  actor: Actor,
  content: LetterContent,
  form: LetterForm,
): Promise<Buffer> {
  return renderPdf(context, actor, {
    title: form.name,
    createdAt: actor.now,
    letters: [buildPdfForm(content, form)],
  });
}

/** Returns `letter` and its forms, marked as a preview. */
export async function openLetterPreview(
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
): Promise<FileResponse> {
  const title = formatPdfTitle(letter, null);
  const letters = buildPreviewLetters(letter, await readPhotos(context.fileStore, letter));
  return {
    content: await renderPdf(context, actor, { title, createdAt: actor.now, letters }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
