import { allowCallers, BOARD, MEMBERS, MEMBERS_EXCEPT_TENANT, OWNER } from './audiences';

const LATER_TIME = '2027-06-01T23:00:00Z';
const ELECTION = {
  title: 'Board election',
  ballotType: 'secret',
  closesAt: LATER_TIME,
  quorumPercent: 25,
  questions: [
    {
      text: 'Director',
      maxChoiceCount: 1,
      passRule: 'votes_cast',
      passPercent: 60,
      choices: [{ text: 'Ruth', description: 'Accountant' }],
    },
  ],
};

const pickDraft = (records) => ({ electionId: records.draftElectionId });
const pickCountedElection = (records) => ({ electionId: records.countedElectionId });
const pickOwnerMeeting = (records) => ({ meetingId: records.ownerMeetingId });
const pickNoticedMeeting = (records) => ({ meetingId: records.noticedMeetingId });
const buildBallot = ({ unitId, questionId, choiceId }) => ({
  unitId,
  answers: [{ questionId, choiceIds: [choiceId] }],
});
const buildProxy = (records) => ({
  ...pickOwnerMeeting(records),
  unitId: records.unitId,
  holderName: 'Ann Holder',
});

export const votingExpectations = {
  previewMeetingNotice: allowCallers(BOARD),
  downloadMeetingNoticePreview: allowCallers(BOARD),
  sendMeetingNotice: allowCallers(BOARD),
  getProofOfNotice: allowCallers(BOARD, pickNoticedMeeting),
  downloadProofOfNotice: allowCallers(BOARD, pickNoticedMeeting),
  downloadMeetingAttachment: allowCallers(BOARD, (records) => ({
    ...pickNoticedMeeting(records),
    attachmentId: records.meetingAttachmentId,
  })),
  adjournMeeting: allowCallers(BOARD, (records) => ({ ...pickOwnerMeeting(records), date: LATER_TIME })),

  getVotingRules: allowCallers(BOARD),
  confirmTenants: allowCallers(BOARD),
  listVoters: allowCallers(BOARD),
  getVoter: allowCallers(BOARD),
  previewVoterCorrection: allowCallers(BOARD),
  correctVoter: allowCallers(BOARD, (records) => ({
    unitId: records.neighborUnitId,
    reason: 'A missing owner',
  })),
  setCheckIn: allowCallers(BOARD, () => ({ isCheckedIn: true })),
  setHolderCheckIn: allowCallers(BOARD, () => ({ holderName: 'Ann Holder', isCheckedIn: true })),

  listOwnProxies: allowCallers(MEMBERS),
  createProxy: allowCallers(OWNER, buildProxy),
  revokeProxy: allowCallers(OWNER, pickOwnerMeeting),
  recordPaperProxy: allowCallers(BOARD, buildProxy),
  removeProxy: allowCallers(BOARD, pickOwnerMeeting),

  listElections: allowCallers(MEMBERS_EXCEPT_TENANT),
  getElection: allowCallers(MEMBERS_EXCEPT_TENANT),
  createElection: allowCallers(BOARD, (records) => ({ ...ELECTION, ...pickOwnerMeeting(records) })),
  updateElection: allowCallers(BOARD, (records) => ({ ...ELECTION, ...pickDraft(records) })),
  deleteElection: allowCallers(BOARD, pickDraft),
  previewElectionOpening: allowCallers(BOARD, pickDraft),
  openElection: allowCallers(BOARD, pickDraft),
  remindVoters: allowCallers(BOARD),
  extendElection: allowCallers(BOARD, () => ({ closesAt: LATER_TIME })),
  cancelElection: allowCallers(BOARD, () => ({ reason: 'A typo' })),
  closeElection: allowCallers(BOARD),

  castBallot: allowCallers(OWNER, buildBallot),
  recordPaperBallot: allowCallers(BOARD, buildBallot),
  deletePaperBallot: allowCallers(BOARD),
  downloadBallotForm: allowCallers(MEMBERS_EXCEPT_TENANT),
  createPaperCount: allowCallers(BOARD, (records) => ({
    ...pickCountedElection(records),
    ballotCount: 1,
    totals: [
      {
        questionId: records.countedQuestionId,
        blankCount: 0,
        choices: [{ choiceId: records.countedChoiceId, voteCount: 1 }],
      },
    ],
    witnessName: 'Ben Feldman',
  })),
  listRecountBallots: allowCallers(BOARD, pickCountedElection),
  listElectionRecords: allowCallers(MEMBERS_EXCEPT_TENANT, pickCountedElection),
  downloadElectionResult: allowCallers(MEMBERS_EXCEPT_TENANT, pickCountedElection),
};
