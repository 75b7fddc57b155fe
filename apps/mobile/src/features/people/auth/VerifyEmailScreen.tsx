import { useEffect, type ReactNode } from 'react';
import { invalidateQueries } from '../../../api/invalidation';
import { useAppDispatch } from '../../../api/store';
import { useFeedback } from '../../../components/actions/use-feedback';
import type { ScreenProps } from '../../../navigation/stack';
import { useCurrentUser } from '../../../session/contexts';
import { ActionPrompt } from './ActionPrompt';
import { SignInCodeForm } from './EmailCodeForm';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { email, isEmailVerified } = useCurrentUser().user;
  const { showSuccess } = useFeedback();
  const dispatch = useAppDispatch();

  // Closing follows the account, because the user may open the link instead of typing the code.
  useEffect(() => {
    if (isEmailVerified) {
      navigation.goBack();
    }
  }, [isEmailVerified, navigation]);

  function handleVerified(): void {
    showSuccess('Your e-mail address is verified.');
    dispatch(invalidateQueries());
  }

  return (
    <SignInCodeForm email={email} submitLabel="Verify" onVerified={handleVerified}>
      <ActionPrompt
        question="Wrong address?"
        label="Correct it"
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </SignInCodeForm>
  );
}
