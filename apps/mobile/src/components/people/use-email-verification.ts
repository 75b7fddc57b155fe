import { endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useEndpointCall } from '../../api/hooks';
import { useCurrentUser } from '../../session/contexts';

/** Returns a function that e-mails the signed-in user a code and opens the form for it. */
export function useEmailVerification(): () => Promise<void> {
  const navigation = useNavigation();
  const { email } = useCurrentUser().user;
  const requestSignInLink = useEndpointCall(endpoints.requestSignInLink);
  return async () => {
    await requestSignInLink({ email });
    navigation.navigate('VerifyEmail');
  };
}
