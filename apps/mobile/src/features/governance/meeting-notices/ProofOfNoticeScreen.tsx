import {
  endpoints,
  formatCount,
  formatNumber,
  type EndpointResponse,
  type MeetingNoticeDelivery,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mailbox from 'lucide-react-native/icons/mailbox';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Card, EmptyState, ProgressBar, Text } from '../../../ui';

function DeliveryRow({ delivery }: { delivery: MeetingNoticeDelivery }): ReactNode {
  const { id: letterId, unitLabel, ownerNames, isReached, isReplaced, steps } = delivery;
  const navigation = useNavigation();
  const currentTone = isReached ? 'primary' : 'warning';
  return (
    <UnitRow
      label={unitLabel}
      ownerNames={ownerNames}
      detail={(isReplaced ? ['Earlier notice', ...steps] : steps).join('\n')}
      tone={isReplaced ? 'neutral' : currentTone}
      onPress={() => navigation.navigate('Letter', { letterId })}
    />
  );
}

function ProofSummary({ proof }: { proof: EndpointResponse<typeof endpoints.getProofOfNotice> }): ReactNode {
  const { unitCount, reachedCount, toMailCount } = proof;
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Text role="heading" variant="title">
          {formatNumber(reachedCount)} of {formatCount(unitCount, 'home')} reached
        </Text>
        <ProgressBar fraction={reachedCount / unitCount} label="Homes reached" />
      </Card>
      {toMailCount > 0 && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title={`${formatCount(toMailCount, 'notice needs', 'notices need')} mailing.`}
          action={{ label: 'To mail', onPress: () => navigation.navigate('ToMail') }}
        />
      )}
    </>
  );
}

export function ProofOfNoticeScreen({ route }: ScreenProps<'ProofOfNotice'>): ReactNode {
  const query = useEndpointPages(endpoints.getProofOfNotice, route.params);
  const url = useEndpointPath(endpoints.downloadProofOfNotice, route.params);
  const shareAction = useShareFile();
  return (
    <ListScreen
      query={query}
      subject="the proof of notice"
      renderSummary={(proof) => <ProofSummary proof={proof} />}
      renderItem={(delivery) => <DeliveryRow delivery={delivery} />}
      emptyState={
        <EmptyState
          icon={Send}
          title="The notices are going out."
          message="Each home shows up here in a moment."
          action={{ label: 'Refresh', icon: RotateCw, onPress: () => void query.refresh() }}
        />
      }
      footer={
        hasData(query) && (
          <OnlineButton
            label="Save or print the proof"
            icon={FileText}
            variant="secondary"
            offlineReason="Connect to the internet to get the PDF."
            isLoading={shareAction.isRunning}
            onPress={() => shareAction.run({ url, title: 'Proof of notice', extension: 'pdf' })}
          />
        )
      }
    />
  );
}
