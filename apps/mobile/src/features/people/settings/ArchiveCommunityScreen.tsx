import { endpoints, formatCents, formatCount, type ArchivePreview } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { IconRows } from '../../../components/rows/IconRows';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { Banner, EmptyState, IconTile, Row, RowGroup, Section, TitleBlock } from '../../../ui';

function PreviewContent({ preview }: { preview: ArchivePreview }): ReactNode {
  const { canArchive, unitCount, owedCents, joinRequestCount } = preview;
  const navigation = useNavigation();
  const { communityName } = useMembership();
  if (!canArchive) {
    return (
      <EmptyState
        icon={Users}
        title="Someone else has joined."
        message={`You can archive ${communityName} only while you are its only member.`}
        action={{ label: 'See members', onPress: () => navigation.navigate('Members') }}
      />
    );
  }
  const consequences = [
    { icon: Lock, title: 'Your access', subtitle: 'Nobody can open its records again' },
    {
      icon: CalendarOff,
      title: 'Dues, late fees and reminders',
      subtitle: unitCount > 0 ? `For ${formatCount(unitCount, 'unit')}` : 'It has no units yet',
    },
    {
      icon: KeyRound,
      title: 'The invite code',
      subtitle:
        joinRequestCount > 0
          ? `And ${formatCount(joinRequestCount, 'request')} to join`
          : 'Nobody else can join',
    },
  ];
  return (
    <>
      <TitleBlock
        title={`Close ${communityName} for good?`}
        subtitle="You keep your account, and can join or create another community."
      />
      {owedCents > 0 && (
        <Banner
          tone="warning"
          title={`Owners still owe ${formatCents(owedCents)}.`}
          message="The app will no longer track or collect it."
        />
      )}
      <Section title="What ends">
        <IconRows rows={consequences} tone="danger" />
      </Section>
      <Section title="Before you do">
        <RowGroup>
          <Row
            leading={<IconTile icon={Download} tone="primary" />}
            title="Export everything"
            subtitle="Keep a copy of the records"
            onPress={() => navigation.navigate('Export')}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function ArchiveCommunityScreen(): ReactNode {
  const { communityName } = useMembership();
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getArchivePreview, {});
  const archiveCommunity = useEndpointMutation(endpoints.archiveCommunity);
  const confirmation = {
    title: `Archive ${communityName}?`,
    message: "This can't be undone. Its billing stops, and nobody can open its records again.",
    confirmLabel: 'Archive',
    isDestructive: true,
  };
  const archiveAction = useConfirmedAction(confirmation, async (previewHash: string) => {
    await archiveCommunity({ previewHash });
    showSuccess(`${communityName} is archived.`);
  });
  return (
    <QueryScreen
      query={query}
      subject="this community"
      renderFooter={({ canArchive, previewHash }) =>
        canArchive && (
          <OnlineButton
            label="Archive community"
            variant="destructive"
            offlineReason="Connect to the internet to archive it."
            isLoading={archiveAction.isRunning}
            onPress={() => archiveAction.run(previewHash)}
          />
        )
      }
    >
      {(preview) => <PreviewContent preview={preview} />}
    </QueryScreen>
  );
}
