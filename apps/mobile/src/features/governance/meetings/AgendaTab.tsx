import { endpoints, formatRecentDate, getCalendarDate, isOwnerMeeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useMembership } from '../../../session/contexts';
import { Button, EmptyState, Footnote, SectionHeader, spacing, type Action } from '../../../ui';
import { AgendaItemRow } from './AgendaItemRow';
import { TabList } from './TabList';
import type { TabProps } from './tabs';

/** The label names the agenda's date once that is in the past, since ages and amounts are as of then. */
function useRefreshAction({ id: meetingId, agendaBuiltAt }: TabProps['meeting']): Action {
  const { timeZone, today } = useMembership();
  const { showSuccess } = useFeedback();
  const refreshAgenda = useEndpointMutation(endpoints.refreshAgenda);
  const refreshAction = useAction(async () => {
    await refreshAgenda({ meetingId });
    showSuccess('The agenda is up to date.');
  });
  const builtOn = getCalendarDate(agendaBuiltAt, timeZone);
  const idleLabel = builtOn < today ? `As of ${formatRecentDate(builtOn, today)} · Refresh` : 'Refresh';
  return { label: refreshAction.isRunning ? 'Refreshing…' : idleLabel, onPress: refreshAction.run };
}

export function AgendaTab({ meeting, layout }: TabProps): ReactNode {
  const navigation = useNavigation();
  const isDraft = meeting.status === 'draft';
  const refreshAction = useRefreshAction(meeting);
  const headerAction = isDraft ? refreshAction : undefined;
  const openForm = (): void => navigation.navigate('AgendaItemEditor', { meetingId: meeting.id });
  const addAction = isDraft ? { label: 'Add an item', icon: Plus, onPress: openForm } : undefined;
  const publicItems = meeting.agendaItems.filter((item) => !item.isConfidential);
  const confidentialItems = meeting.agendaItems.filter((item) => item.isConfidential);
  const canMarkPublic =
    isDraft && confidentialItems.some((item) => item.kind !== 'custom' && !item.isAlwaysConfidential);

  const publicHeader = (
    <SectionHeader title={isOwnerMeeting(meeting) ? 'To discuss' : 'Open items'} action={headerAction} />
  );
  const confidentialHeader = (
    <View style={styles.confidentialHeader}>
      <SectionHeader title="Confidential" action={publicItems.length === 0 ? headerAction : undefined} />
      <View style={styles.explanation}>
        <Footnote icon={Lock}>
          {"Left out of residents' minutes."}
          {canMarkPublic && ' To include a request, application or event, tap its pencil.'}
        </Footnote>
      </View>
    </View>
  );

  return (
    <TabList
      layout={layout}
      sections={[
        { header: publicHeader, items: publicItems },
        { header: confidentialHeader, items: confidentialItems },
      ]}
      renderItem={(item) => <AgendaItemRow meeting={meeting} item={item} />}
      addButton={addAction && <Button variant="surface" {...addAction} />}
      emptyState={
        <>
          {isDraft && publicHeader}
          <EmptyState
            icon={ListChecks}
            title="Nothing on the agenda."
            message={isDraft ? 'Add what the board wants to talk about.' : undefined}
            action={addAction}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  confidentialHeader: { paddingBottom: spacing.sm },
  explanation: { marginTop: -spacing.sm },
});
