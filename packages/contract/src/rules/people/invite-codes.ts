/** Omits the look-alike characters 0, O, 1, I and L, and the vowels, so that a new code spells no word. */
export const INVITE_CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;

export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Formats `K7MP4XQD` as `K7MP 4XQD`. */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)} ${inviteCode.slice(groupLength)}`;
}
