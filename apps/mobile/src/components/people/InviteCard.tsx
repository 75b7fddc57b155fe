import { formatInviteCode, getAppLinkPath } from '@hoa/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services';
import { useMembership } from '../../session/contexts';
import { Button, HeroCard, HStack, Text, VStack } from '../../ui';
import { useAction } from '../actions/use-action';
import { QrCode } from '../details/QrCode';
import { useIsNarrowScreen } from '../screens/use-is-narrow-screen';

const QR_CODE_SIZES = { row: 80, column: 150 };
const QR_CODE_LABEL = 'QR code of the invitation';

function InviteCodeText({ inviteCode, align }: { inviteCode: string; align?: 'center' }): ReactNode {
  return (
    <VStack>
      <Text color="onHeroMuted" align={align}>
        Invite code
      </Text>
      <Text
        // Without the spaces, a screen reader pronounces the code as two words.
        aria-label={inviteCode.split('').join(' ')}
        variant="largeTitle"
        color="onHero"
        align={align}
        selectable
        style={styles.code}
      >
        {formatInviteCode(inviteCode)}
      </Text>
      <Text variant="caption" color="onHeroMuted" align={align}>
        Neighbors join with this code.
      </Text>
    </VStack>
  );
}

interface InviteCardProps {
  inviteCode: string;
  /** A narrow screen always uses `column`. */
  layout?: 'row' | 'column';
}

export function InviteCard({ inviteCode, layout = 'row' }: InviteCardProps): ReactNode {
  const { apiUrl, dialogs } = useServices();
  const { communityName } = useMembership();
  const isNarrowScreen = useIsNarrowScreen();
  const url = apiUrl + getAppLinkPath({ type: 'join', inviteCode });
  const shareAction = useAction(() =>
    dialogs.shareText(
      `Join ${communityName} on HOA Board with invite code ${formatInviteCode(inviteCode)}: ${url}`,
    ),
  );
  return (
    <HeroCard hasMotif={false}>
      {layout === 'column' || isNarrowScreen ? (
        <>
          <QrCode url={url} size={QR_CODE_SIZES.column} label={QR_CODE_LABEL} />
          <InviteCodeText inviteCode={inviteCode} align="center" />
        </>
      ) : (
        <HStack gap="md" justify="space-between" canWrap>
          <InviteCodeText inviteCode={inviteCode} />
          <QrCode url={url} size={QR_CODE_SIZES.row} label={QR_CODE_LABEL} />
        </HStack>
      )}
      <Button label="Share invite" icon={Share} variant="accent" onPress={shareAction.run} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 0 },
});
