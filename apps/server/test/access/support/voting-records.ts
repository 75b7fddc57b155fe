import { addSecondsToInstant, endpoints } from '@hoa/contract';
import { secondsInHour } from 'date-fns/constants';
import { drainQueues } from '../../../dev/context';
import {
  buildAnswers,
  buildPaperTotals,
  createAnnualMeeting,
  createElection,
  createOpenElection,
} from '../../../dev/election-factories';
import { createPdfFile } from '../../support/files';

export async function createNoticedMeetingRecords(community) {
  const { board, server } = community;
  const attachment = await board.call(endpoints.createAttachment, { file: createPdfFile() });
  const meeting = await createAnnualMeeting(community, { type: 'board', attachmentIds: [attachment.id] });
  await board.call(endpoints.sendMeetingNotice, { meetingId: meeting.id });
  await drainQueues(server.context);
  return { noticedMeetingId: meeting.id, meetingAttachmentId: attachment.id };
}

/** Has two ballots and two confirmed counts of its paper ballots, so that each of its lists has a second page. */
async function createCountedElection(community, electionFields, homes) {
  const { board } = community;
  const election = await createOpenElection(community, {
    ...electionFields,
    questions: [{ text: 'Director', choices: [{ text: 'Ruth' }] }],
  });
  const { id: electionId, questions } = election;
  for (const { owner, unit } of homes) {
    await owner.call(endpoints.castBallot, {
      electionId,
      unitId: unit.id,
      answers: buildAnswers(election, ['Ruth']),
    });
  }
  await board.call(endpoints.closeElection, { electionId });
  const paperCount = { electionId, ballotCount: 0, totals: buildPaperTotals(election, {}) };
  for (const witnessName of ['Ben Feldman', 'Mai Tran']) {
    await board.call(endpoints.createPaperCount, { ...paperCount, witnessName });
  }
  return {
    countedElectionId: electionId,
    countedQuestionId: questions[0].id,
    countedChoiceId: questions[0].choices[0].id,
  };
}

/** Creates an annual meeting that has begun without a quorum. `changedUnit` gains an owner after its roll is made. */
export async function createVotingRecords(community, { homes, changedUnit, draftTitle }) {
  const { board, server } = community;
  const now = server.context.clock.getNow();
  const { id: meetingId } = await createAnnualMeeting(community, { date: now, quorumPercent: 100 });
  const electionFields = { meetingId, closesAt: addSecondsToInstant(now, secondsInHour) };
  const {
    id: electionId,
    rollId,
    questions,
  } = await createOpenElection(community, { ...electionFields, ballotType: 'signed' });
  const paperVote = await board.call(endpoints.recordPaperBallot, {
    electionId,
    unitId: homes[0].unit.id,
    answers: [],
  });
  await board.call(endpoints.createResident, { unitId: changedUnit.id, name: 'Lee Later' });
  return {
    ...(await createCountedElection(community, electionFields, homes)),
    ownerMeetingId: meetingId,
    electionId,
    rollId,
    questionId: questions[0].id,
    choiceId: questions[0].choices[0].id,
    voteId: paperVote.id,
    draftElectionId: (await createElection(community, { title: draftTitle })).id,
  };
}
