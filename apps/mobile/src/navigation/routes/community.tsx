import { CommunityScreen } from '../../features/community/CommunityScreen';
import { Stack } from '../stack';

export type CommunityRoutes = {
  Community: undefined;
};

export const communityScreens = (
  <>
    <Stack.Screen name="Community" component={CommunityScreen} options={{ title: 'Community' }} />
  </>
);
