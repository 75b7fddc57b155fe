import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { setCheckIn, setHolderCheckIn } from './check-ins';
import { correctVoter, previewVoterCorrection } from './corrections';
import { defineVoterRenewalPage } from './links';
import { confirmTenants, getVotingRules } from './roster';
import { getVoterDetail, listVoters } from './voters';

export const voterRollRoutes: Route[] = [
  defineRoute(endpoints.getVotingRules, ({ database }, { member }) =>
    getVotingRules(database, member.communityId),
  ),
  defineRoute(endpoints.confirmTenants, ({ database }, { member }) => confirmTenants(database, member)),
  defineRoute(endpoints.listVoters, ({ database }, { member, params, input }) =>
    listVoters(database, member, params.rollId, input),
  ),
  defineRoute(endpoints.getVoter, ({ database }, { member, params }) =>
    getVoterDetail(database, member, params),
  ),
  defineRoute(endpoints.previewVoterCorrection, ({ database }, { member, params }) =>
    previewVoterCorrection(database, member, params),
  ),
  defineRoute(endpoints.correctVoter, (context, { member, params, input }) =>
    correctVoter(context, member, params, input),
  ),
  defineRoute(endpoints.setCheckIn, (context, { member, params, input }) =>
    setCheckIn(context, member, params, input.isCheckedIn),
  ),
  defineRoute(endpoints.setHolderCheckIn, (context, { member, params, input }) =>
    setHolderCheckIn(context, member, params.rollId, input),
  ),
  defineVoterRenewalPage('ballot'),
  defineVoterRenewalPage('proxy'),
];
