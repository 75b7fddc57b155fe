import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { Footnote } from '../../ui';
import { EmailCodeForm } from './EmailCodeForm';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  return (
    <EmailCodeForm email={route.params.email} submitLabel="Sign in">
      <Footnote icon={KeyRound}>
        Forgot your password? Sign in this way, then choose a new one in Settings.
      </Footnote>
    </EmailCodeForm>
  );
}
