import type { ApplicationCaller, ApplicationStepAction } from '@hoa/contract';

interface StepWording {
  screenTitle: string;
  explanation: string;
  /** Names the step in the menu, and on the form's button. */
  label: string;
  noteLabel: string;
  successMessage: string;
  /** What differs when the board takes an owner's step on their word. */
  forBoard?: Partial<Omit<StepWording, 'forBoard'>>;
}

const OWNER_WORDS_LABEL = 'What the owner told you';

export const STEP_WORDINGS: Record<ApplicationStepAction, StepWording> = {
  ask: {
    screenTitle: 'Question',
    explanation: "Asking doesn't move the board's deadline.",
    label: 'Send question',
    noteLabel: 'What does the board need to know?',
    successMessage: 'Question sent.',
  },
  record_answer: {
    screenTitle: 'Answer',
    explanation: 'For an answer that came by mail, e-mail or phone.',
    label: 'Record the answer',
    noteLabel: OWNER_WORDS_LABEL,
    successMessage: 'Answer recorded.',
  },
  withdraw: {
    screenTitle: 'Withdraw',
    explanation: 'The board stops its review. You can send it again later.',
    label: 'Withdraw application',
    noteLabel: 'Note to the board',
    successMessage: 'Application withdrawn.',
    forBoard: { explanation: 'Do this only when the owner has asked you to.', noteLabel: OWNER_WORDS_LABEL },
  },
  resubmit: {
    screenTitle: 'Send again',
    explanation: "The board's time to decide starts over.",
    label: 'Send it again',
    noteLabel: 'Note to the board',
    successMessage: 'Your application was sent.',
  },
  undo_withdrawal: {
    screenTitle: 'Reopen',
    explanation: 'For a withdrawal by mistake. The earlier deadline applies.',
    label: 'Undo the withdrawal',
    noteLabel: 'Reason',
    successMessage: 'The application is back in review.',
  },
  request_reconsideration: {
    screenTitle: 'Reconsider',
    explanation: 'The board looks at it again, and sends you a new decision.',
    label: 'Ask to reconsider',
    noteLabel: 'What should the board look at again?',
    successMessage: 'The board has your request.',
    forBoard: {
      explanation: 'For an owner who asked you to reconsider by mail, e-mail or in person.',
      label: 'Record a request to reconsider',
      noteLabel: OWNER_WORDS_LABEL,
      successMessage: 'Request recorded.',
    },
  },
  cancel_reconsideration: {
    screenTitle: 'Take back',
    explanation: 'The board stops reconsidering, and its denial stands.',
    label: 'Take back the request',
    noteLabel: 'Note to the board',
    successMessage: 'Request taken back.',
    forBoard: { noteLabel: OWNER_WORDS_LABEL },
  },
};

export function getStepWording({ isOwner }: ApplicationCaller, action: ApplicationStepAction): StepWording {
  const wording = STEP_WORDINGS[action];
  return isOwner ? wording : { ...wording, ...wording.forBoard };
}
