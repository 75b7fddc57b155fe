import { SignInCodeScreen } from '../../features/people/auth/SignInCodeScreen';
import { SignInScreen } from '../../features/people/auth/SignInScreen';
import { SignUpScreen } from '../../features/people/auth/SignUpScreen';
import { Stack } from '../stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  SignUp: { email: string };
};

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false, title: 'Sign in' }} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} options={{ title: 'Sign in' }} />
    <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Create an account' }} />
  </>
);
