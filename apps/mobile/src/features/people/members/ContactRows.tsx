import { formatUnitName, type Person } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ActionRow } from '../../../components/actions/ActionRow';
import { getEmailUrl, getPhoneUrl } from '../../../components/people/contact-urls';
import { useServices } from '../../../services';
import { IconTile, Row, RowGroup } from '../../../ui';

export function ContactRows({ person }: { person: Person }): ReactNode {
  const navigation = useNavigation();
  const { links } = useServices();
  const { id, phone, email, unit } = person;
  return (
    <RowGroup>
      {phone !== null && (
        <ActionRow
          icon={Phone}
          tone="primary"
          title="Call"
          subtitle={phone}
          onPress={() => links.openUrl(getPhoneUrl(phone))}
        />
      )}
      {email !== null && (
        <ActionRow
          icon={Mail}
          tone="primary"
          title="E-mail"
          subtitle={email}
          onPress={() => links.openUrl(getEmailUrl(email))}
        />
      )}
      {unit !== null && (
        <Row
          leading={<IconTile icon={House} />}
          title={formatUnitName(unit.label)}
          subtitle="Owners, dues and balance"
          onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
        />
      )}
      {unit !== null && (
        <Row
          leading={<IconTile icon={Pencil} />}
          title="Edit contact details"
          subtitle={email === null ? 'Add an e-mail to send an invitation' : 'And whether they own or rent'}
          onPress={() => navigation.navigate('ResidentEditor', { unitId: unit.id, residentId: id })}
        />
      )}
    </RowGroup>
  );
}
