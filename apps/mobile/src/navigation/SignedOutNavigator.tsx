import type { ReactNode } from 'react';
import { useSignInLink } from '../features/people/auth/use-sign-in-link';
import { authScreens } from './routes/auth';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactNode {
  useSignInLink();
  return <StackNavigator>{authScreens}</StackNavigator>;
}
