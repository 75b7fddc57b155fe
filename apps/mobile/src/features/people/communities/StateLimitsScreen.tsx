import {
  endpoints,
  formatJurisdiction,
  getKnownLimits,
  STATE_LIMIT_LABELS,
  type Community,
  type StateLimitKind,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Gavel from 'lucide-react-native/icons/gavel';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { describeStateLimits } from '../../../components/details/StateLimitNote';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import {
  Badge,
  EmptyState,
  Footnote,
  HeaderButton,
  HeaderRight,
  IconTile,
  Row,
  RowGroup,
  Text,
  TitleBlock,
  type IconGlyph,
} from '../../../ui';

const LIMIT_ICONS: Record<StateLimitKind, IconGlyph> = {
  late_fee: Clock,
  grace_period: CalendarClock,
  payment_order: Wallet,
  fine: Receipt,
  hearing: Gavel,
};

function LimitRow(limit: ScreenProps<'LiftLimit'>['route']['params']): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={STATE_LIMIT_LABELS[limit.kind]}
      subtitle={`${limit.text}.`}
      leading={<IconTile icon={LIMIT_ICONS[limit.kind]} tone={limit.liftedLimit ? 'neutral' : 'primary'} />}
      trailing={limit.liftedLimit && <Badge label="Lifted" tone="warning" />}
      onPress={() => navigation.navigate('LiftLimit', limit)}
    >
      <Text variant="caption" weight="medium" color="primary">
        {limit.citation}
      </Text>
    </Row>
  );
}

function LimitList({ community }: { community: Community }): ReactNode {
  const navigation = useNavigation();
  const openEditor = (): void => navigation.navigate('CommunityEditor');
  const { stateCode, liftedLimits } = community;
  const limits = describeStateLimits(getKnownLimits(community));
  if (stateCode === null) {
    return (
      <EmptyState
        icon={Scale}
        title="Which state are you in?"
        message="Some states limit late fees and fines. Name yours, and the app keeps you within the limits it knows."
        action={{ label: 'Name your state', onPress: openEditor }}
      />
    );
  }
  return (
    <>
      <HeaderRight>
        <HeaderButton label="Edit" onPress={openEditor} />
      </HeaderRight>
      <TitleBlock
        title={formatJurisdiction({ ...community, stateCode })}
        subtitle={limits.length > 0 ? 'The app keeps you within these.' : undefined}
      />
      {limits.length === 0 ? (
        <EmptyState
          icon={Scale}
          title="No limits are known."
          message="Fees and fines are as you set them, and an owner who asks gets a hearing. Your state's law and your governing documents may be stricter."
        />
      ) : (
        <>
          <RowGroup>
            {limits.map((limit) => (
              <LimitRow
                key={limit.kind}
                {...limit}
                stateCode={stateCode}
                liftedLimit={liftedLimits.find(({ kind }) => kind === limit.kind)}
              />
            ))}
          </RowGroup>
          <Footnote>
            Your governing documents may be stricter. No lawyer has reviewed these figures, and laws change.
            If one doesn’t apply to you, tap it to lift it.
          </Footnote>
        </>
      )}
    </>
  );
}

export function StateLimitsScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getCommunity, {});
  return (
    <QueryScreen query={query} subject="your state's limits">
      {(community) => <LimitList community={community} />}
    </QueryScreen>
  );
}
