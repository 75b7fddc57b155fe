import {
  countDaysBetween,
  endpoints,
  formatCount,
  formatInstant,
  formatMeetingTitle,
  formatNames,
  formatThreshold,
  getCalendarDate,
  getNoticeWarning,
  isOwnerMeeting,
  joinDetails,
  type Meeting,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Users from 'lucide-react-native/icons/users';
import VoteIcon from 'lucide-react-native/icons/vote';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, Footnote, IconTile, Row, RowGroup, Section, SwitchRow, TitleBlock } from '../../../ui';

function NoticeContents({ meeting }: { meeting: Meeting }): ReactNode {
  const { quorumPercent, attachments } = meeting;
  const navigation = useNavigation();
  const openEditor = (): void => navigation.navigate('MeetingEditor', { meeting });
  const publicItemCount = meeting.agendaItems.filter(({ isConfidential }) => !isConfidential).length;
  const elections = meeting.elections.filter(({ status }) => status === 'draft' || status === 'open');
  const total = meeting.voteWeighting === 'share' ? 'shares' : 'homes';
  return (
    <RowGroup>
      <Row
        title={
          publicItemCount === 0
            ? 'The agenda is empty'
            : `An agenda of ${formatCount(publicItemCount, 'item')}`
        }
        subtitle="Confidential items are left out"
        leading={<IconTile icon={ListChecks} tone={publicItemCount === 0 ? 'warning' : 'primary'} />}
      />
      <Row
        title={attachments.length === 0 ? 'Attach files' : formatCount(attachments.length, 'file')}
        subtitle={formatNames(attachments.map(({ name }) => name)) || 'Such as the budget'}
        leading={<IconTile icon={Paperclip} tone={attachments.length === 0 ? 'neutral' : 'primary'} />}
        onPress={openEditor}
      />
      {meeting.location === '' && (
        <Row
          title="Say where it is"
          subtitle="The notice has no place yet"
          leading={<IconTile icon={MapPin} tone="warning" />}
          onPress={openEditor}
        />
      )}
      {isOwnerMeeting(meeting) && (
        <Row
          title={quorumPercent === null ? 'Enter the quorum' : 'The quorum'}
          subtitle={
            quorumPercent === null
              ? 'It is in your bylaws'
              : `Needs ${formatThreshold(quorumPercent)} of the ${total}`
          }
          leading={<IconTile icon={Users} tone={quorumPercent === null ? 'warning' : 'primary'} />}
          onPress={openEditor}
        />
      )}
      {elections.map(({ id: electionId, title, status }) => (
        <Row
          key={electionId}
          title={`Ballot for ${title}`}
          subtitle={status === 'draft' ? 'Sending opens it and ends editing' : 'Voting is open'}
          leading={<IconTile icon={VoteIcon} tone="primary" />}
          onPress={() => navigation.navigate('Election', { electionId })}
        />
      ))}
      {isOwnerMeeting(meeting) && elections.length === 0 && (
        <Row
          title="Add a vote"
          subtitle="Its ballot goes with the notice"
          leading={<IconTile icon={VoteIcon} />}
          onPress={() => navigation.navigate('ElectionEditor', { meeting })}
        />
      )}
    </RowGroup>
  );
}

export function MeetingNoticeScreen({ navigation, route }: ScreenProps<'MeetingNotice'>): ReactNode {
  const { meetingId } = route.params;
  const { timeZone, today } = useMembership();
  const query = useEndpointQuery(endpoints.getMeeting, { meetingId });
  const [isOnPaper, setIsOnPaper] = useState(false);
  const countLeadDays = ({ date }: Meeting): number =>
    countDaysBetween(today, getCalendarDate(date, timeZone));

  function findDisabledReason(meeting: Meeting): string | undefined {
    if (countLeadDays(meeting) < 0) {
      return "This meeting's date has passed.";
    }
    return isOwnerMeeting(meeting) && meeting.quorumPercent === null ? 'Enter the quorum first.' : undefined;
  }

  function renderFooter(meeting: Meeting): ReactNode {
    const disabledReason = findDisabledReason(meeting);
    return (
      <>
        {disabledReason !== undefined && <Footnote align="center">{disabledReason}</Footnote>}
        <OnlineButton
          label="Preview the notice"
          offlineReason="Connect to the internet to send the notice."
          isDisabled={disabledReason !== undefined}
          onPress={() =>
            navigation.navigate('MeetingNoticePreview', {
              meetingId,
              isOnPaper,
              hasRoll: isOwnerMeeting(meeting),
            })
          }
        />
      </>
    );
  }

  function renderContent(meeting: Meeting): ReactNode {
    const leadDays = countLeadDays(meeting);
    const warning = leadDays < 0 ? null : getNoticeWarning(meeting.type, leadDays);
    const paperText = isOwnerMeeting(meeting)
      ? { title: 'Mail it to every home', subtitle: 'Otherwise only to those that need paper' }
      : { title: 'Also send it on paper', subtitle: 'To homes that prefer paper or have no e-mail' };
    return (
      <>
        <TitleBlock
          title={formatMeetingTitle(meeting, timeZone)}
          subtitle={joinDetails([formatInstant(meeting.date, timeZone, 'dateTime'), meeting.location])}
        />
        {warning && <Banner tone="warning" icon={Clock} {...warning} />}
        <Section title="What owners get">
          <NoticeContents meeting={meeting} />
        </Section>
        <RowGroup>
          <SwitchRow {...paperText} value={isOnPaper} onChange={setIsOnPaper} />
        </RowGroup>
      </>
    );
  }

  return (
    <QueryScreen query={query} subject="this meeting" renderFooter={renderFooter}>
      {renderContent}
    </QueryScreen>
  );
}
