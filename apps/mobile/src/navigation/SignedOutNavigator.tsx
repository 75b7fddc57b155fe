import type { ReactNode } from 'react';
import { authScreens } from './routes/auth';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactNode {
  return <StackNavigator>{authScreens}</StackNavigator>;
}
