import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { ballotPages } from './ballot-page';
import { castBallot, deletePaperBallot, recordPaperBallot } from './ballots';
import { cancelElection, extendElection, remindVoters } from './changes';
import { closeElection, getCurrentElection } from './closing';
import { createElection, deleteElection, updateElection } from './drafts';
import { openElection, previewElectionOpening } from './opening';
import { createPaperCount } from './paper-counts';
import { downloadElectionResult, renderBallotForm } from './pdfs';
import { listElections } from './queries';
import { getVisibleElection } from './record';
import { listElectionRecords, listRecountBallots } from './results';

export const electionRoutes: Route[] = [
  defineRoute(endpoints.listElections, ({ database }, { member, input }) =>
    listElections(database, member, input),
  ),
  defineRoute(endpoints.createElection, ({ database }, { member, input }) =>
    createElection(database, member, input),
  ),
  defineRoute(endpoints.getElection, (context, { member, params }) =>
    getCurrentElection(context, member, params.electionId),
  ),
  defineRoute(endpoints.updateElection, ({ database }, { member, params, input }) =>
    updateElection(database, member, params.electionId, input),
  ),
  defineRoute(endpoints.deleteElection, ({ database }, { member, params }) =>
    deleteElection(database, member, params.electionId),
  ),
  defineRoute(endpoints.previewElectionOpening, ({ database }, { member, params }) =>
    previewElectionOpening(database, member, params.electionId),
  ),
  defineRoute(endpoints.openElection, (context, { member, params, input }) =>
    openElection(context, member, params.electionId, input.previewHash),
  ),
  defineRoute(endpoints.remindVoters, (context, { member, params }) =>
    remindVoters(context, member, params.electionId),
  ),
  defineRoute(endpoints.extendElection, (context, { member, params, input }) =>
    extendElection(context, member, params.electionId, input.closesAt),
  ),
  defineRoute(endpoints.cancelElection, (context, { member, params, input }) =>
    cancelElection(context, member, params.electionId, input.reason),
  ),
  defineRoute(endpoints.closeElection, (context, { member, params }) =>
    closeElection(context, member, params.electionId),
  ),
  defineRoute(endpoints.castBallot, (context, { member, params, input }) =>
    castBallot(context, member, params.electionId, input),
  ),
  defineRoute(endpoints.recordPaperBallot, (context, { member, params, input }) =>
    recordPaperBallot(context, member, params.electionId, input),
  ),
  defineRoute(endpoints.deletePaperBallot, (context, { member, params }) =>
    deletePaperBallot(context, member, params),
  ),
  defineRoute(endpoints.downloadBallotForm, async (context, { member, params }) => {
    const election = await getVisibleElection(context.database, member, params.electionId);
    return renderBallotForm(context, member, election, member.timeZone);
  }),
  defineRoute(endpoints.createPaperCount, (context, { member, params, input }) =>
    createPaperCount(context, member, params.electionId, input),
  ),
  defineRoute(endpoints.listRecountBallots, ({ database }, { member, params, input }) =>
    listRecountBallots(database, member, params.electionId, input),
  ),
  defineRoute(endpoints.listElectionRecords, ({ database }, { member, params, input }) =>
    listElectionRecords(database, member, params.electionId, input),
  ),
  defineRoute(endpoints.downloadElectionResult, (context, { member, params }) =>
    downloadElectionResult(context, member, params.electionId),
  ),
  ...ballotPages,
];
