import { applyRsvp, endpoints, type CommunityEvent, type RsvpAnswer } from '@hoa/contract';
import { useCacheUpdate, useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';

/** Returns a function that shows an answer at once, sends it, and undoes it if the request fails. */
export function useRsvp({ id: eventId, title }: CommunityEvent): (answer: RsvpAnswer) => void {
  const { showSuccess } = useFeedback();
  const setRsvp = useEndpointMutation(endpoints.setRsvp);
  const updateCachedEvent = useCacheUpdate(endpoints.getEvent);
  const updateCachedList = useCacheUpdate(endpoints.listEvents);

  const { run } = useAction(async (answer: RsvpAnswer) => {
    const undoEventUpdate = updateCachedEvent({ eventId }, (event) => applyRsvp(event, answer));
    const undoListUpdate = updateCachedList({ period: 'upcoming' }, (page) => ({
      ...page,
      items: page.items.map((event) => (event.id === eventId ? applyRsvp(event, answer) : event)),
    }));
    try {
      await setRsvp({ eventId, answer });
    } catch (error) {
      undoEventUpdate();
      undoListUpdate();
      throw error;
    }
    showSuccess(answer === 'yes' ? `You're going to ${title}.` : 'Thanks for letting us know.');
  });
  return run;
}
