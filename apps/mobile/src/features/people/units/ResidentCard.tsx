import { joinDetails, RESIDENT_TYPE_LABELS, type Resident } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../components/actions/use-action';
import { getEmailUrl, getPhoneUrl } from '../../../components/people/contact-urls';
import { useServices } from '../../../services';
import {
  Avatar,
  Icon,
  Row,
  RowGroup,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
  type IconGlyph,
} from '../../../ui';

/** As wide as the avatar, so that the contact details line up with the name. Large text needs that width. */
function ContactIcon({ glyph }: { glyph: IconGlyph }): ReactNode {
  if (useIsLargeText()) {
    return null;
  }
  return (
    <View style={styles.icon}>
      <Icon glyph={glyph} />
    </View>
  );
}

function ContactLink({ icon, text, url }: { icon: IconGlyph; text: string; url: string }): ReactNode {
  const { links } = useServices();
  const openAction = useAction(() => links.openUrl(url));
  return (
    <Touchable role="link" onPress={openAction.run} style={styles.contact}>
      <ContactIcon glyph={icon} />
      <Text color="primary" style={styles.linkText}>
        {text}
      </Text>
    </Touchable>
  );
}

interface ResidentCardProps {
  resident: Resident;
  /** Defaults to the resident's type and whether they are on the app. */
  subtitle?: string;
  onEdit: () => void;
}

export function ResidentCard({ resident, subtitle, onEdit }: ResidentCardProps): ReactNode {
  const { name, email, phone, mailingAddress } = resident;
  const isOnApp = resident.membershipId !== null;
  return (
    <RowGroup>
      <Row
        leading={<Avatar name={name} tone={isOnApp ? 'primary' : 'neutral'} />}
        title={name}
        subtitle={
          subtitle ??
          joinDetails([
            RESIDENT_TYPE_LABELS[resident.residentType],
            isOnApp ? 'On the app' : 'Not on the app yet',
            resident.residentType === 'owner' && resident.deliveryPreference === 'paper' && 'Gets paper',
          ])
        }
        onPress={onEdit}
      />
      {email !== null && <ContactLink icon={Mail} text={email} url={getEmailUrl(email)} />}
      {phone !== null && <ContactLink icon={Phone} text={phone} url={getPhoneUrl(phone)} />}
      {mailingAddress !== null && (
        <View style={styles.contact}>
          <ContactIcon glyph={MapPin} />
          <Text>{mailingAddress}</Text>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { width: sizes.tile, alignItems: 'center' },
  linkText: { flex: 1, minWidth: 0 },
});
