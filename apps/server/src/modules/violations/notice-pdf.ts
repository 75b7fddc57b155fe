import { formatCount, formatDate, formatNames, formatUnitName, type Instant } from '@hoa/contract';
import type { FileStore } from '../../interfaces/file-store';
import { renderPdf, type Block, type Letter } from '../../pdf';
import type { NoticeDraft } from './notice-draft';

function buildOpening(draft: NoticeDraft, number: number | null): Block[] {
  const { violation, content } = draft;
  const unitName = formatUnitName(violation.unitLabel);
  return [
    {
      type: 'address',
      lines: [formatNames(violation.ownerNames) || 'Owner', content.mailingAddress ?? unitName],
      details: [
        { label: 'Notice number', value: number === null ? 'Not issued yet' : String(number) },
        { label: 'Date', value: formatDate(draft.issuedOn, 'long') },
        { label: 'Home', value: unitName },
      ],
    },
    {
      type: 'title',
      text: number === null ? 'Notice of violation (preview)' : 'Notice of violation',
      subtitle: content.category,
    },
    {
      type: 'highlight',
      details: [
        { label: 'Observed', value: formatDate(content.observedOn, 'long') },
        { label: 'Fix by', value: formatDate(content.cureBy, 'long') },
      ],
    },
  ];
}

function buildBody({ content }: NoticeDraft): Block[] {
  return content.sections.flatMap(({ heading, text, quote }): Block[] => [
    { type: 'heading', text: heading },
    { type: 'paragraph', text },
    ...(quote ? [{ type: 'quote', text: quote } as const] : []),
  ]);
}

function buildClosing({ issuerName, sender }: NoticeDraft, jpegs: Buffer[]): Block[] {
  const photos = jpegs.map((jpeg, index) => ({ jpeg, caption: `Photo ${index + 1} of ${jpegs.length}` }));
  return [
    { type: 'paragraph', style: 'strong', text: `Issued by ${issuerName} for the board of ${sender.name}` },
    { type: 'heading', text: `Enclosed: ${formatCount(jpegs.length, 'photo')}` },
    { type: 'photos', photos },
  ];
}

function formatNoticeTitle(number: number | null): string {
  return `Notice ${number ?? 'preview'}`;
}

/** With `number` null, the letter is marked as a preview. */
export function buildNoticeLetter(draft: NoticeDraft, number: number | null, jpegs: Buffer[]): Letter {
  return {
    sender: draft.sender,
    footer: `${formatNoticeTitle(number)} · ${formatUnitName(draft.violation.unitLabel)}`,
    blocks: [...buildOpening(draft, number), ...buildBody(draft), ...buildClosing(draft, jpegs)],
  };
}

export async function renderNoticePdf(
  fileStore: FileStore,
  draft: NoticeDraft,
  { number, createdAt }: { number: number | null; createdAt: Instant },
): Promise<Buffer> {
  const jpegs = await Promise.all(draft.violation.photos.map((photo) => fileStore.readFile(photo.path)));
  const letters = [buildNoticeLetter(draft, number, jpegs)];
  return renderPdf({ title: formatNoticeTitle(number), createdAt, letters });
}
