import { applyRsvp, endpoints, formatCount, type CommunityEvent, type Rsvp } from '@hoa/contract';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useAnnounceResult, useFeedback } from '../../../components/actions/use-feedback';

export const RSVP_OFFLINE_REASON = 'Connect to the internet to answer.';

/** Returns a function that shows an answer at once, sends it, and reverts it if the request fails. */
export function useRsvp(event: CommunityEvent): (rsvp: Rsvp) => void {
  const eventId = event.id;
  const { showSuccess } = useFeedback();
  const announceResult = useAnnounceResult();
  const setRsvp = useEndpointMutation(endpoints.setRsvp);
  const updateCachedEvent = useCacheUpdate(endpoints.getEvent);
  const updateCachedList = useCacheUpdate(endpoints.listEvents);

  /** Edits this event alone, because answers to others in the list may be in flight. */
  function cacheAttendance({ myAnswer, myHeadCount, attendeeCount }: CommunityEvent): void {
    const attendance = { myAnswer, myHeadCount, attendeeCount };
    updateCachedEvent({ eventId }, (detail) => ({ ...detail, ...attendance }));
    updateCachedList({ period: 'upcoming' }, (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === eventId ? { ...item, ...attendance } : item)),
    }));
  }

  const { run } = useAction(async (rsvp: Rsvp) => {
    cacheAttendance(applyRsvp(event, rsvp));
    try {
      cacheAttendance(await setRsvp({ eventId, ...rsvp }));
    } catch (error) {
      cacheAttendance(event);
      throw error;
    }
    if (rsvp.headCount === undefined) {
      showSuccess(rsvp.answer === 'yes' ? `You're going to ${event.title}.` : 'Thanks for letting us know.');
    } else {
      announceResult('success', `You're signed up for ${formatCount(rsvp.headCount, 'person', 'people')}.`);
    }
  });
  return run;
}
