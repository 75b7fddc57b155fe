import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../session/contexts';
import { IconTile, Row, RowGroup } from '../../ui';

/** Shown after a sign-in by link or code, for as long as a password can be set without the current one. */
export function PasswordOffer(): ReactNode {
  const navigation = useNavigation();
  const { isLinkSession, canResetPassword } = useCurrentUser();
  if (!isLinkSession || !canResetPassword) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={KeyRound} tone="info" />}
        title="Forgot your password?"
        subtitle="Choose a new one now"
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowGroup>
  );
}
