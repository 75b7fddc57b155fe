import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../../http/route';
import { getViolationRecord } from '../record';
import { cancelHearing } from './cancellation';
import { decideHearing, previewDecision } from './decisions';
import { getHearingRow, listPanelCandidates } from './queries';
import { requestHearing } from './requests';
import { previewHearingNotice, scheduleHearing } from './scheduling';

export const hearingRoutes: Route[] = [
  defineRoute(endpoints.requestHearing, (context, { member, params, input }) =>
    requestHearing(context, member, params.noticeId, input),
  ),
  defineRoute(endpoints.previewHearingNotice, (context, { member, params, input }) =>
    previewHearingNotice(context, member, params.violationId, input),
  ),
  defineRoute(endpoints.scheduleHearing, (context, { member, params, input }) =>
    scheduleHearing(context, member, params.violationId, input),
  ),
  defineRoute(endpoints.cancelHearing, (context, { member, params, input }) =>
    cancelHearing(context, member, params.hearingId, input.reason),
  ),
  defineRoute(endpoints.listPanelCandidates, async ({ database }, { member, params }) => {
    const { violationId } = await getHearingRow(database, member.communityId, params.hearingId);
    return {
      candidates: await listPanelCandidates(
        database,
        await getViolationRecord(database, member, violationId),
      ),
    };
  }),
  defineRoute(endpoints.previewDecision, (context, { member, params, input }) =>
    previewDecision(context, member, params.hearingId, input),
  ),
  defineRoute(endpoints.decideHearing, (context, { member, params, input }) =>
    decideHearing(context, member, params.hearingId, input),
  ),
];
