import { useEffect, type ReactNode } from 'react';
import { invalidateQueries } from '../../api/invalidation';
import { useAppDispatch } from '../../api/store';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { useAccount } from '../../session/contexts';
import { EmailCodeForm } from './EmailCodeForm';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { email, isEmailVerified } = useAccount().user;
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

  return <EmailCodeForm email={email} submitLabel="Verify" onVerified={handleVerified} />;
}
