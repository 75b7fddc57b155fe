import { canManageCommunity, endpoints, type EventDetail } from '@hoa/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { LinkedText } from '../../../components/details/LinkedText';
import { EventStatusBadge } from '../../../components/rows/EventRow';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, Card, Footnote, HeaderRight, Section, TitleBlock, useIsLargeText } from '../../../ui';
import { AddToCalendarButton } from './AddToCalendarButton';
import { EventDetails } from './EventDetails';
import { EventMenu } from './EventMenu';
import { MeetingRows } from './MeetingRows';
import { PublishEventButton } from './PublishEventButton';
import { RsvpButtons } from './RsvpButtons';
import { RSVP_OFFLINE_REASON } from './use-rsvp';

function renderPrimaryAction(event: EventDetail): ReactNode {
  if (event.status === 'draft') {
    return <PublishEventButton eventId={event.id} />;
  }
  return (
    event.status === 'scheduled' && (
      <>
        <OfflineNote>{RSVP_OFFLINE_REASON}</OfflineNote>
        <RsvpButtons event={event} />
      </>
    )
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointQuery(endpoints.getEvent, { eventId: route.params.eventId });
  // With large text, a fixed footer would cover half of the screen.
  const isLargeText = useIsLargeText();
  return (
    <QueryScreen
      query={query}
      subject="this event"
      renderFooter={isLargeText ? undefined : renderPrimaryAction}
    >
      {(event) => (
        <>
          {canManage && event.meetingId === null && (
            <HeaderRight>
              <EventMenu event={event} />
            </HeaderRight>
          )}
          <TitleBlock title={event.title} badge={<EventStatusBadge status={event.status} />} />
          {event.status === 'canceled' && (
            <Banner
              tone="danger"
              icon={CalendarOff}
              title="The board canceled this event."
              message="If it's in your calendar, remove it there too."
            />
          )}
          {event.status === 'draft' && (
            <Footnote icon={Lock}>Only the board sees it until you publish.</Footnote>
          )}
          <EventDetails event={event} />
          {event.meetingId !== null && <MeetingRows meetingId={event.meetingId} />}
          {isLargeText && renderPrimaryAction(event)}
          {event.status === 'scheduled' && <AddToCalendarButton event={event} />}
          {event.description !== '' && (
            <Section title="About this event">
              <Card>
                <LinkedText text={event.description} />
              </Card>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
