import { CommunityEditorScreen } from '../../features/community/CommunityEditorScreen';
import { CommunityScreen } from '../../features/community/CommunityScreen';
import { ArchiveCommunityScreen } from '../../features/settings/ArchiveCommunityScreen';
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
