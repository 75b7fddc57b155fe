import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote } from '../../../ui';
import { SignInCodeForm } from './EmailCodeForm';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  return (
    <SignInCodeForm email={route.params.email} submitLabel="Sign in">
      <Footnote icon={KeyRound}>Forgot your password? You can choose a new one after you sign in.</Footnote>
    </SignInCodeForm>
  );
}
