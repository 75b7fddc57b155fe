import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { use, type ReactNode } from 'react';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useEmailVerification } from '../../../components/people/use-email-verification';
import { MembershipContext, useCurrentUser } from '../../../session/contexts';
import { Avatar, IconTile, Row, RowGroup } from '../../../ui';

export function ProfileRows(): ReactNode {
  const navigation = useNavigation();
  const { user } = useCurrentUser();
  const hasMembership = use(MembershipContext) !== null;
  const startVerification = useEmailVerification();
  return (
    <RowGroup>
      <Row
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={user.email}
        onPress={() => navigation.navigate('EditName')}
      />
      {!user.isEmailVerified && (
        <ActionRow
          icon={MailCheck}
          tone="warning"
          title="Verify e-mail"
          subtitle="Confirm that this address is yours"
          onPress={startVerification}
        />
      )}
      <Row
        leading={<IconTile icon={AtSign} tone="primary" />}
        title="E-mail address"
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <Row
        leading={<IconTile icon={Lock} tone="primary" />}
        title="Password"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      {hasMembership && (
        <Row
          leading={<IconTile icon={Bell} tone="primary" />}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
    </RowGroup>
  );
}
