import type { LetterPreview } from '@hoa/contract';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash } from '../../../previews';
import { getPaperNeed, listAddressees } from './addressees';
import { addressLetter, type AddressedLetter, type LetterDraft } from './drafts';
import { listUnprintableLetterCharacters } from './letter-pdf';

/** A preview has no id, so its feature serves its PDF and photos. */
type PreviewFiles = Partial<Pick<LetterPreview, 'pdfUrl' | 'photos'>>;

/** The hash covers all of `letter`. */
export async function buildLetterPreview(
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
  { pdfUrl = null, photos = [] }: PreviewFiles,
): Promise<LetterPreview> {
  const { deadline } = letter;
  return addPreviewHash({
    ...letter,
    deadline: deadline ? { ...deadline, printedDate: deadline.date } : null,
    paperReason: letter.paperNeed,
    isCertified: letter.paperRule === 'certified',
    batch: null,
    pdfUrl,
    photos,
    unprintableCharacters: await listUnprintableLetterCharacters(context, actor, letter),
  });
}

/** Shows the first of `drafts`, which have one kind, and counts how they would go. The hash covers them all. */
export async function buildBatchPreview(
  database: Database,
  context: Context,
  actor: Actor,
  drafts: LetterDraft[],
  files: PreviewFiles,
): Promise<LetterPreview> {
  const [firstDraft] = drafts;
  if (firstDraft === undefined) {
    throw new ConflictError('no_recipients', 'There is nobody to send this to.');
  }
  const letter = await addressLetter(database, actor, firstDraft);
  const ownershipIds = drafts.map((draft) => draft.ownershipId);
  const addressees = await listAddressees(database, actor.communityId, letter.kind, ownershipIds);
  const paperAddressees = addressees.filter(
    (addressee) => getPaperNeed(letter.paperRule, addressee) !== null,
  );
  const batch = {
    letterCount: drafts.length,
    paperCount: paperAddressees.length,
    missingAddressCount: paperAddressees.filter(({ mailingAddress }) => mailingAddress === null).length,
  };
  const draftHashes = await mapInSlices(drafts, (draft) => addPreviewHash(draft).previewHash);
  return addPreviewHash({ ...(await buildLetterPreview(context, actor, letter, files)), batch, draftHashes });
}
