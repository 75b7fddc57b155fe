import type { NotificationKind, NotificationPreference } from '@hoa/contract';

export interface PreferenceToggle {
  preference: NotificationPreference;
  description: string;
}

const SECTIONS: { title: string; kinds: { kind: NotificationKind; description: string }[] }[] = [
  {
    title: 'For the board',
    kinds: [
      { kind: 'daily_report', description: 'What needs you, each morning' },
      { kind: 'new_request', description: 'Someone reports a problem' },
      { kind: 'notice_response', description: 'An owner writes back' },
      { kind: 'join', description: 'Someone joins or asks to' },
    ],
  },
  {
    title: 'Community',
    kinds: [
      { kind: 'announcement', description: 'News from the board' },
      { kind: 'event', description: "For events you're going to" },
      { kind: 'notice', description: 'A formal notice about your home' },
    ],
  },
  {
    title: 'Dues',
    kinds: [
      { kind: 'dues', description: 'Each time dues are posted' },
      { kind: 'reminder', description: 'Before a late fee, or if overdue' },
      { kind: 'receipt', description: 'Your payment is received' },
      { kind: 'payment_problem', description: "A payment doesn't go through" },
      { kind: 'payment_reversal', description: 'A payment is sent back' },
      { kind: 'autopay', description: 'The amount or setup changes' },
    ],
  },
  {
    title: 'Requests',
    kinds: [
      { kind: 'request', description: 'Work starts or is finished' },
      { kind: 'comment', description: 'Someone adds a comment' },
    ],
  },
];

/** Arranges the `preferences` of one channel in sections, and omits the empty sections. */
export function groupPreferences(
  preferences: NotificationPreference[],
): { title: string; toggles: PreferenceToggle[] }[] {
  return SECTIONS.map(({ title, kinds }) => ({
    title,
    toggles: kinds.flatMap(({ kind, description }) => {
      const preference = preferences.find((candidate) => candidate.kind === kind);
      return preference ? [{ preference, description }] : [];
    }),
  })).filter((section) => section.toggles.length > 0);
}
