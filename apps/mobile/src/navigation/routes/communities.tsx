import { CommunityEditorScreen } from '../../features/people/communities/CommunityEditorScreen';
import { CommunityScreen } from '../../features/people/communities/CommunityScreen';
import { ArchiveCommunityScreen } from '../../features/people/settings/ArchiveCommunityScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type CommunityRoutes = {
  Community: undefined;
  CommunityEditor: undefined;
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
    <Stack.Screen name="ArchiveCommunity" component={ArchiveCommunityScreen} options={{ title: 'Archive' }} />
  </>
);
