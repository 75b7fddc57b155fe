import * as v from 'valibot';

/** The comment on each kind names the record that a letter's `matterId` identifies. */
export const LETTER_KINDS = [
  'violation_notice', // violation
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** A part of a letter's body, as the screen and the PDF both show it. */
export const letterSectionSchema = v.object({
  heading: v.string(),
  text: v.string(),
  quote: v.optional(v.string()),
});
export type LetterSection = v.InferOutput<typeof letterSectionSchema>;
