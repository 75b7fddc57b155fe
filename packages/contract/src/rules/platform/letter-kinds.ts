import type { NotificationKind } from './notification-kinds';

/** The comment on each kind names the record that a letter's `matterId` identifies. */
export const LETTER_KINDS = [
  'violation_notice', // violation
  'hearing_notice', // violation
  'hearing_decision', // violation
  'fine_notice', // violation
  'violation_update', // violation
  'bill', // ownership
  'dues_change', // community
  'special_assessment', // special assessment
  'reminder', // ownership, or dues charge before its late fee
  'past_due_letter', // ownership
  'final_notice', // ownership
  'payment_plan', // ownership
  'account_update', // collection step, payment plan or hold
  'announcement', // announcement
  'meeting_notice', // meeting
  'ballot', // election
  'reply', // the board's reply
  'application_decision', // architectural application
  'application_update', // architectural application, or a comment on it
  'resale_statement', // ownership
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/**
 * When a letter goes on paper. `when_needed` is when an owner prefers paper or nothing else reaches them.
 * `on_request` is never, unless the draft names another rule. `certified` is always, by certified mail.
 */
export type PaperRule = 'on_request' | 'when_needed' | 'always' | 'certified';

/** Text that the board can edit. It holds no date or amount: those come from the draft. */
interface LetterPassage {
  /** In camelCase. Edits are stored under it. */
  key: string;
  heading: string;
  text: string;
}

interface LetterPolicy {
  label: string;
  /** A formal letter can be acknowledged, and goes on paper when nobody opens it in time. */
  isFormal: boolean;
  paperRule: PaperRule;
  /** Its row in `NOTIFICATION_POLICIES` decides who gets the push and the e-mail. */
  notificationKind: NotificationKind;
  /** False when Home already shows the matter, such as a balance. */
  isShownOnHome: boolean;
  passages: LetterPassage[];
  /** The board's notification of a response then opens the violation, and not the letter. */
  isAboutViolation?: true;
  /** Sentences that an owner adds to a response with one tap. */
  suggestedResponses?: string[];
  /** Its PDF has the pay link as a QR code. It is rendered when it is opened or printed, so that the link works. */
  hasPayLink?: true;
  /** Its web page leads to the pay link. */
  requestsPayment?: true;
  canCopyToTenant?: true;
}

const NOTE_PASSAGE = { key: 'note', heading: 'A note from the board', text: '' };

const FORMAL_DEFAULTS = {
  isFormal: true,
  paperRule: 'when_needed',
  notificationKind: 'notice',
  isShownOnHome: true,
  passages: [NOTE_PASSAGE],
} satisfies Partial<LetterPolicy>;

const ROUTINE_DEFAULTS = {
  isFormal: false,
  paperRule: 'when_needed',
  isShownOnHome: false,
  passages: [NOTE_PASSAGE],
} satisfies Partial<LetterPolicy>;

const COLLECTION_DEFAULTS = {
  ...FORMAL_DEFAULTS,
  requestsPayment: true,
  passages: [
    {
      key: 'rights',
      heading: 'If this looks wrong',
      text: 'Tell the board if you are on active military duty or have filed for bankruptcy, since you may have additional rights.',
    },
    NOTE_PASSAGE,
  ],
  suggestedResponses: ["I'd like a payment plan.", "I've already paid.", 'This amount looks wrong.'],
} satisfies Partial<LetterPolicy>;

export const LETTER_POLICIES: Record<LetterKind, LetterPolicy> = {
  violation_notice: {
    ...FORMAL_DEFAULTS,
    label: 'Violation notice',
    passages: [
      {
        key: 'consequences',
        heading: 'What may follow',
        text:
          'This notice is not a fine. If the matter is not corrected by that date, the board may impose a fine ' +
          "or take other steps that the association's governing documents allow.",
      },
      {
        key: 'rights',
        heading: 'How to respond',
        text: 'Active-duty service members may have additional rights, so tell the board if you are one.',
      },
      NOTE_PASSAGE,
    ],
    isAboutViolation: true,
    suggestedResponses: ['I need more time.', 'I have a question.'],
    canCopyToTenant: true,
  },
  hearing_notice: {
    ...FORMAL_DEFAULTS,
    label: 'Hearing notice',
    paperRule: 'certified',
    passages: [
      {
        key: 'rights',
        heading: 'At the hearing',
        text:
          'You may speak, bring witnesses and documents, ask questions, and have someone with you or speak for you. ' +
          "If you can't come, ask the board for another date or send it your side in writing. " +
          'Otherwise the hearing may go ahead without you.',
      },
      NOTE_PASSAGE,
    ],
    isAboutViolation: true,
    suggestedResponses: ["I'll be there.", 'I need another date.'],
  },
  hearing_decision: { ...FORMAL_DEFAULTS, label: 'Hearing decision', isAboutViolation: true },
  fine_notice: { ...FORMAL_DEFAULTS, label: 'Fine notice', isAboutViolation: true, requestsPayment: true },
  violation_update: {
    ...ROUTINE_DEFAULTS,
    label: 'Violation update',
    notificationKind: 'notice',
    passages: [],
    isAboutViolation: true,
  },
  bill: { ...ROUTINE_DEFAULTS, label: 'Bill', notificationKind: 'dues', hasPayLink: true },
  dues_change: {
    ...ROUTINE_DEFAULTS,
    label: 'Change of dues',
    notificationKind: 'dues',
    isShownOnHome: true,
  },
  special_assessment: {
    ...ROUTINE_DEFAULTS,
    label: 'Special assessment',
    notificationKind: 'dues',
    isShownOnHome: true,
  },
  reminder: {
    ...ROUTINE_DEFAULTS,
    label: 'Payment reminder',
    notificationKind: 'reminder',
    hasPayLink: true,
  },
  past_due_letter: { ...COLLECTION_DEFAULTS, label: 'Past-due letter', paperRule: 'always' },
  final_notice: { ...COLLECTION_DEFAULTS, label: 'Final notice', paperRule: 'certified' },
  payment_plan: { ...FORMAL_DEFAULTS, label: 'Payment plan agreement', requestsPayment: true },
  account_update: {
    ...ROUTINE_DEFAULTS,
    label: 'Account update',
    notificationKind: 'notice',
    isShownOnHome: true,
    passages: [],
  },
  announcement: {
    ...ROUTINE_DEFAULTS,
    label: 'Announcement',
    notificationKind: 'announcement',
    paperRule: 'on_request',
    passages: [],
  },
  meeting_notice: { ...FORMAL_DEFAULTS, label: 'Meeting notice' },
  ballot: { ...ROUTINE_DEFAULTS, label: 'Paper ballot', notificationKind: 'ballot' },
  reply: { ...ROUTINE_DEFAULTS, label: 'Reply', notificationKind: 'notice', passages: [] },
  resale_statement: {
    ...ROUTINE_DEFAULTS,
    label: 'Copy of a resale statement',
    notificationKind: 'notice',
    isShownOnHome: true,
  },
  application_decision: { ...FORMAL_DEFAULTS, label: 'Application decision' },
  application_update: {
    ...ROUTINE_DEFAULTS,
    label: 'Application update',
    notificationKind: 'application_update',
    passages: [],
  },
};
