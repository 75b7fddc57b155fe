import { endpoints } from '@hoa/contract';
import { createDevice, UNIT_ID } from '../../support';

export const ELECTION_ID = 'election-1';

export function buildQuorum(fields = {}) {
  return {
    quorumPercent: 75,
    hasQuorum: false,
    eligibleCount: 40,
    requiredCount: 30,
    presentCount: 27,
    inPersonCount: 14,
    proxyCount: 5,
    ballotCount: 8,
    presentPercent: 67.5,
    pendingProxyCount: 0,
    ...fields,
  };
}

export function buildOwnBallot(fields = {}) {
  return { unitId: UNIT_ID, unitLabel: '4B', vote: null, refusalMessage: null, ...fields };
}

/** An open secret election for two of Ruth, Omar and Mai. The id of each choice is its text. */
export function buildElection(fields = {}) {
  const choices = ['Ruth', 'Omar', 'Mai'].map((text) => ({ id: text, text, description: '' }));
  return {
    id: ELECTION_ID,
    revision: 0,
    title: 'Board election',
    meetingId: null,
    meeting: null,
    rollId: 'roll-1',
    ballotType: 'secret',
    isPaperOnly: false,
    voteWeighting: 'equal',
    status: 'open',
    closesAt: '2027-03-18T23:30:00.000Z',
    eligibleCount: 40,
    votedCount: 8,
    paperVoteCount: 0,
    pendingPaperCount: null,
    questions: [
      {
        id: 'question-1',
        kind: 'choice',
        text: 'Directors',
        description: '',
        maxChoiceCount: 2,
        passRule: 'most_votes',
        passPercent: null,
        choices,
      },
    ],
    quorumPercent: 75,
    quorum: buildQuorum(),
    hasQuorum: false,
    canClose: false,
    remindedOn: null,
    cancelReason: null,
    ownBallots: [buildOwnBallot()],
    results: null,
    result: null,
    ...fields,
  };
}

export function buildPendingBallot() {
  return { ...buildElection(), ...buildOwnBallot(), electionId: ELECTION_ID };
}

export function createVotingDevice(role, electionFields, ruleFields) {
  const device = createDevice({ role });
  device.server.setResponse(endpoints.getElection, buildElection(electionFields));
  device.server.setResponse(endpoints.castBallot, { id: 'vote-1' });
  device.server.setResponse(endpoints.getVotingRules, {
    allowsProxies: true,
    allowsProxyBallots: true,
    isSecretPaperOnly: false,
    defaultBallotType: 'secret',
    isTenantListConfirmed: true,
    ...ruleFields,
  });
  return device;
}
