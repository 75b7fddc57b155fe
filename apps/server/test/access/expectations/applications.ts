import { allowCallers, BOARD, MEMBERS, OWNER_AND_BOARD } from './audiences';

export const applicationExpectations = {
  listApplications: allowCallers(MEMBERS),
  createApplication: allowCallers(OWNER_AND_BOARD, ({ unitId }) => ({
    unitId,
    title: 'Deck',
    description: 'In cedar.',
  })),
  getApplication: allowCallers(OWNER_AND_BOARD),
  updateApplication: allowCallers(OWNER_AND_BOARD, () => ({ title: 'Deck' })),
  deleteApplication: allowCallers(BOARD),
  downloadApplicationAttachment: allowCallers(OWNER_AND_BOARD, ({ applicationAttachmentId }) => ({
    attachmentId: applicationAttachmentId,
  })),
  createApplicationComment: allowCallers(OWNER_AND_BOARD, () => ({ text: 'Any news?' })),
  takeApplicationStep: allowCallers(OWNER_AND_BOARD, () => ({ action: 'withdraw', text: 'Not this year.' })),
  previewApplicationDecision: allowCallers(BOARD, () => ({ outcome: 'approved', text: 'In cedar.' })),
  decideApplication: allowCallers(BOARD, () => ({ outcome: 'approved', text: 'In cedar.' })),

  listResaleStatements: allowCallers(BOARD),
  previewResaleStatement: allowCallers(BOARD, ({ today }) => ({ closingDate: today })),
  createResaleStatement: allowCallers(BOARD, ({ today }) => ({ closingDate: today })),
  downloadResaleStatement: allowCallers(BOARD),
};
