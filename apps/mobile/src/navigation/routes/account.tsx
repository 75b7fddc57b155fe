import { ChangeEmailScreen } from '../../features/people/auth/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../features/people/auth/ChangePasswordScreen';
import { FinishAccountScreen } from '../../features/people/auth/FinishAccountScreen';
import { VerifyEmailScreen } from '../../features/people/auth/VerifyEmailScreen';
import { CreateCommunityScreen } from '../../features/people/onboarding/CreateCommunityScreen';
import { JoinCommunityScreen } from '../../features/people/onboarding/JoinCommunityScreen';
import { JoinOrCreateScreen } from '../../features/people/onboarding/JoinOrCreateScreen';
import { PendingJoinsScreen } from '../../features/people/onboarding/PendingJoinsScreen';
import { DeleteAccountScreen } from '../../features/people/settings/DeleteAccountScreen';
import { EditNameScreen } from '../../features/people/settings/EditNameScreen';
import { SettingsScreen } from '../../features/people/settings/SettingsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type AccountRoutes = {
  AccountLoading: undefined;
  AppError: undefined;
  FinishAccount: undefined;
  JoinOrCreate: undefined;
  JoinCommunity: { inviteCode: string } | undefined;
  CreateCommunity: undefined;
  PendingJoins: undefined;
  Settings: undefined;
  EditName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  VerifyEmail: undefined;
  DeleteAccount: undefined;
};

/** For a signed-in user without a password. */
export const finishAccountScreen = (
  <Stack.Screen
    name="FinishAccount"
    component={FinishAccountScreen}
    options={{ headerShown: false, title: 'Choose a password' }}
  />
);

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
    <Stack.Screen name="JoinCommunity" component={JoinCommunityScreen} options={getFormOptions('Join')} />
    <Stack.Screen
      name="CreateCommunity"
      component={CreateCommunityScreen}
      options={getFormOptions('New community')}
    />
    <Stack.Screen
      name="PendingJoins"
      component={PendingJoinsScreen}
      options={{ title: 'My requests to join' }}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
    <Stack.Screen name="EditName" component={EditNameScreen} options={getFormOptions('Name')} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} options={getFormOptions('E-mail')} />
    <Stack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={getFormOptions('Password')}
    />
    <Stack.Screen
      name="VerifyEmail"
      component={VerifyEmailScreen}
      options={getFormOptions('Verify e-mail')}
    />
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={getFormOptions('Delete account')}
    />
  </>
);
