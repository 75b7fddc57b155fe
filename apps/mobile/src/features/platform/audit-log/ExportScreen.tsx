import { endpoints, getExportTitle } from '@hoa/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useEndpointPath, useShareFile } from '../../../components/files/use-remote-file';
import { IconRows } from '../../../components/rows/IconRows';
import { useMembership } from '../../../session/contexts';
import { Footnote, ScrollScreen, Section, TitleBlock } from '../../../ui';

const EXPORT_CONTENTS = [
  { icon: Wallet, title: 'Money', subtitle: 'Every charge, payment and balance' },
  { icon: Users, title: 'Units and owners', subtitle: 'Contact details, members and sales' },
  { icon: Wrench, title: 'Requests', subtitle: 'With their comments and photos' },
  { icon: Flag, title: 'Violations', subtitle: 'With their notices and photos' },
  { icon: FileText, title: 'Documents', subtitle: 'Board-only ones too' },
  { icon: CalendarDays, title: 'Meetings and more', subtitle: 'Events, announcements and activity' },
];

export function ExportScreen(): ReactNode {
  const { communityName, today } = useMembership();
  const url = useEndpointPath(endpoints.exportCommunity, {});
  const shareAction = useShareFile();
  const footer = (
    <>
      {shareAction.isRunning && (
        <Footnote align="center">Keep the app open. This can take a few minutes.</Footnote>
      )}
      <OnlineButton
        label="Download everything"
        icon={Download}
        offlineReason="Connect to the internet to download."
        isLoading={shareAction.isRunning}
        onPress={() =>
          shareAction.run({ url, title: getExportTitle(communityName, today), extension: 'zip' })
        }
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <TitleBlock
        title="Your records, in one file"
        subtitle="A ZIP for your accountant or the next board. Its lists open in any spreadsheet app."
      />
      <Section title="What's included">
        <IconRows rows={EXPORT_CONTENTS} />
        <Footnote icon={Lock}>
          It holds private details about your neighbors, so share it with care. Passwords and full card or
          bank numbers are never in it.
        </Footnote>
      </Section>
    </ScrollScreen>
  );
}
