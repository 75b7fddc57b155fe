import { formatInviteCode, getAppLinkPath } from '@hoa/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../services';
import { useMembership } from '../session/contexts';
import { Button, HeroCard, HStack, lightColors, radii, spacing, Text, VStack } from '../ui';
import { useAction } from './use-action';

const QR_CODE_SIZE = 80;

export function InviteCard({ inviteCode }: { inviteCode: string }): ReactNode {
  const { apiUrl, dialogs } = useServices();
  const { communityName } = useMembership();
  const inviteUrl = apiUrl + getAppLinkPath({ type: 'join', inviteCode });
  const formattedCode = formatInviteCode(inviteCode);
  const shareAction = useAction(() =>
    dialogs.shareText(`Join ${communityName} on HOA Board with invite code ${formattedCode}: ${inviteUrl}`),
  );
  return (
    <HeroCard hasMotif={false}>
      <HStack gap="md" justify="space-between" canWrap>
        <VStack>
          <Text color="onHeroMuted">Invite code</Text>
          <Text variant="largeTitle" color="onHero" selectable style={styles.code}>
            {formattedCode}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            Neighbors join with this code.
          </Text>
        </VStack>
        <View accessible role="img" aria-label="QR code of the invitation" style={styles.qrCode}>
          <QRCode value={inviteUrl} size={QR_CODE_SIZE} ecl="L" color={lightColors.hero} />
        </View>
      </HStack>
      <Button label="Share invite" icon={Share} variant="accent" onPress={shareAction.run} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 0 },
  // Scanners need dark modules on a light background in both color schemes.
  qrCode: { padding: spacing.sm, borderRadius: radii.tile, backgroundColor: lightColors.surface },
});
