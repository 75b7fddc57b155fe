import { applyRsvp, endpoints, type CommunityEvent, type RsvpAnswer } from '@hoa/contract';
import { useCacheUpdate, useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';

export const RSVP_OFFLINE_REASON = 'Connect to the internet to answer.';

/** Returns a function that shows an answer at once, sends it, and reverts it if the request fails. */
export function useRsvp(event: CommunityEvent): (answer: RsvpAnswer) => void {
  const eventId = event.id;
  const { showSuccess } = useFeedback();
  const setRsvp = useEndpointMutation(endpoints.setRsvp);
  const updateCachedEvent = useCacheUpdate(endpoints.getEvent);
  const updateCachedList = useCacheUpdate(endpoints.listEvents);

  /** Edits this event alone, because answers to others in the list may be in flight. */
  function cacheAttendance({ myAnswer, attendeeCount }: CommunityEvent): void {
    updateCachedEvent({ eventId }, (detail) => ({ ...detail, myAnswer, attendeeCount }));
    updateCachedList({ period: 'upcoming' }, (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === eventId ? { ...item, myAnswer, attendeeCount } : item)),
    }));
  }

  const { run } = useAction(async (answer: RsvpAnswer) => {
    cacheAttendance(applyRsvp(event, answer));
    try {
      await setRsvp({ eventId, answer });
    } catch (error) {
      cacheAttendance(event);
      throw error;
    }
    showSuccess(answer === 'yes' ? `You're going to ${event.title}.` : 'Thanks for letting us know.');
  });
  return run;
}
