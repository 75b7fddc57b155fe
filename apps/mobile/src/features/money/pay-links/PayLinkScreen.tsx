import { endpoints, formatDate, formatUnitName, type PayLink } from '@hoa/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { QrCode } from '../../../components/details/QrCode';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Button, Footnote, HeroCard, RowGroup, SkeletonBlock, SkeletonRows, Text, VStack } from '../../../ui';

const QR_CODE_SIZE = 200;
const CARD_SKELETON_HEIGHT = 360;

function PayLinkSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={CARD_SKELETON_HEIGHT} radius="hero" />
      <SkeletonRows rowCount={2} />
    </>
  );
}

function PayLinkCard({ payLink: { payUrl, unitLabel, lastValidDate } }: { payLink: PayLink }): ReactNode {
  return (
    <HeroCard hasMotif={false}>
      <QrCode url={payUrl} size={QR_CODE_SIZE} label="QR code of the pay link" />
      <VStack accessible>
        <Text variant="title" color="onHero" align="center">
          {formatUnitName(unitLabel)}
        </Text>
        <Text variant="caption" color="onHeroMuted" align="center">
          {`Works without an account through ${formatDate(lastValidDate, 'short')}`}
        </Text>
      </VStack>
    </HeroCard>
  );
}

function ShareButton({ payLink: { payUrl, unitLabel } }: { payLink: PayLink }): ReactNode {
  const { dialogs } = useServices();
  const { communityName } = useMembership();
  const shareAction = useAction(() =>
    dialogs.shareText(
      `See what is due for ${formatUnitName(unitLabel)} at ${communityName}, and how to pay: ${payUrl}`,
    ),
  );
  return <Button label="Share link" icon={Share} onPress={shareAction.run} />;
}

export function PayLinkScreen({ route: { params } }: ScreenProps<'PayLink'>): ReactNode {
  const { links } = useServices();
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getPayLink, params);
  const updateCache = useCacheUpdate(endpoints.getPayLink);
  const resetLinks = useEndpointMutation(endpoints.resetLinks);

  async function replaceLink(): Promise<void> {
    const newLink = await resetLinks(params);
    updateCache(params, () => newLink);
    showSuccess('The old links no longer work.');
  }

  return (
    <QueryScreen
      query={query}
      subject="the pay link"
      skeleton={<PayLinkSkeleton />}
      renderFooter={(payLink) => <ShareButton payLink={payLink} />}
    >
      {(payLink) => (
        <>
          <PayLinkCard payLink={payLink} />
          <RowGroup>
            <ActionRow
              icon={ExternalLink}
              tone="primary"
              title="See what the owner sees"
              subtitle={
                payLink.acceptsOnlinePayments
                  ? 'They can pay online or by check'
                  : 'What is due, and how to pay by check'
              }
              onPress={() => links.openUrl(payLink.payUrl)}
            />
            <ActionRow
              icon={RefreshCw}
              tone="danger"
              title="Reset links"
              subtitle="If one reached the wrong person"
              confirmation={{
                title: `Reset the links of ${formatUnitName(payLink.unitLabel)}?`,
                message:
                  "Every link in this home's bills, letters and ballots stops working. The owners can ask for new ones by e-mail.",
                confirmLabel: 'Reset',
                isDestructive: true,
              }}
              onPress={replaceLink}
            />
          </RowGroup>
          <Footnote icon={Lock}>Anyone with the link sees the amount due, but no names or history.</Footnote>
        </>
      )}
    </QueryScreen>
  );
}
