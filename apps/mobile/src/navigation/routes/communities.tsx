import type { LiftedLimit, StateCode } from '@hoa/contract';
import type { LimitDescription } from '../../components/details/StateLimitNote';
import { CommunityEditorScreen } from '../../features/people/communities/CommunityEditorScreen';
import { CommunityScreen } from '../../features/people/communities/CommunityScreen';
import { LiftLimitScreen } from '../../features/people/communities/LiftLimitScreen';
import { StateLimitsScreen } from '../../features/people/communities/StateLimitsScreen';
import { ArchiveCommunityScreen } from '../../features/people/settings/ArchiveCommunityScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type CommunityRoutes = {
  Community: undefined;
  CommunityEditor:
    { focusedField: 'checkInstructions' | 'hearingRequestDays' | 'applicationReviewDays' } | undefined;
  StateLimits: undefined;
  LiftLimit: LimitDescription & { stateCode: StateCode; liftedLimit?: LiftedLimit };
  ArchiveCommunity: undefined;
};

export const communityScreens = (
  <>
    <Stack.Screen name="Community" component={CommunityScreen} options={{ title: 'Community' }} />
    <Stack.Screen
      name="CommunityEditor"
      component={CommunityEditorScreen}
      options={getFormOptions('Edit community')}
    />
    <Stack.Screen name="StateLimits" component={StateLimitsScreen} options={{ title: 'State limits' }} />
    <Stack.Screen name="LiftLimit" component={LiftLimitScreen} options={getFormOptions('Lift a limit')} />
    <Stack.Screen name="ArchiveCommunity" component={ArchiveCommunityScreen} options={{ title: 'Archive' }} />
  </>
);
