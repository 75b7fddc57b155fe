import { PLAN_DELINQUENCY_DAYS, type NotificationKind, type NotificationPreference } from '@hoa/contract';

export interface PreferenceToggle {
  preference: NotificationPreference;
  description: string;
}

const SECTION_TITLES = ['For the board', 'Community', 'Dues', 'Requests'] as const;

interface ToggleText {
  section: (typeof SECTION_TITLES)[number];
  description: string;
}

/** In the order shown. Null marks a kind that cannot be turned off. */
const TOGGLE_TEXTS: Record<NotificationKind, ToggleText | null> = {
  daily_report: { section: 'For the board', description: 'What needs you, each morning' },
  new_request: { section: 'For the board', description: 'Someone reports a problem' },
  application: { section: 'For the board', description: 'An owner applies, answers or withdraws' },
  notice_response: { section: 'For the board', description: 'An owner writes about a violation' },
  letter_response: { section: 'For the board', description: 'An owner writes about anything else' },
  plan_behind: { section: 'For the board', description: `A plan falls ${PLAN_DELINQUENCY_DAYS} days behind` },
  join: { section: 'For the board', description: 'Someone joins or asks to' },
  month_closed: { section: 'For the board', description: 'A month is closed, and needs a second look' },
  announcement: { section: 'Community', description: 'News from the board' },
  event: { section: 'Community', description: "For events you're going to" },
  notice: { section: 'Community', description: 'A formal notice about your home' },
  ballot: { section: 'Community', description: 'A ballot or a result is ready' },
  meeting: { section: 'Community', description: "For owners' meetings" },
  dues: { section: 'Dues', description: 'Dues, fees and assessments' },
  reminder: { section: 'Dues', description: 'Before a late fee, or if overdue' },
  receipt: { section: 'Dues', description: 'Your payment is received' },
  payment_problem: { section: 'Dues', description: "A payment doesn't go through" },
  payment_reversal: { section: 'Dues', description: 'A payment is sent back' },
  autopay: { section: 'Dues', description: 'The amount or setup changes' },
  request: { section: 'Requests', description: 'Work starts or is finished' },
  comment: { section: 'Requests', description: 'Someone adds a comment' },
  application_update: { section: 'Requests', description: 'The board writes about yours' },
  held_emails: null,
  month_reopened: null,
  join_decision: null,
  access_granted: null,
  access_revoked: null,
  invitation: null,
  final_statement: null,
  new_link: null,
};

/** Arranges the `preferences` of one channel in sections, and omits the empty sections. */
export function groupPreferences(
  preferences: NotificationPreference[],
): { title: string; toggles: PreferenceToggle[] }[] {
  return SECTION_TITLES.map((title) => ({
    title,
    toggles: Object.entries(TOGGLE_TEXTS).flatMap(([kind, text]) => {
      const preference = preferences.find((candidate) => candidate.kind === kind);
      return preference && text?.section === title ? [{ preference, description: text.description }] : [];
    }),
  })).filter((section) => section.toggles.length > 0);
}
