import { JoinCommunityScreen } from '../../features/onboarding/JoinCommunityScreen';
import { JoinOrCreateScreen } from '../../features/onboarding/JoinOrCreateScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type AccountRoutes = {
  AccountLoading: undefined;
  JoinOrCreate: undefined;
  JoinCommunity: { inviteCode: string } | undefined;
  Settings: undefined;
};

/** For a signed-in user without an active membership. */
export const onboardingScreens = (
  <Stack.Screen
    name="JoinOrCreate"
    component={JoinOrCreateScreen}
    options={{ headerShown: false, title: 'Welcome' }}
  />
);

/** For every signed-in user. */
export const accountScreens = (
  <>
    <Stack.Screen
      name="JoinCommunity"
      component={JoinCommunityScreen}
      options={getFormOptions('Join a community')}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
  </>
);
