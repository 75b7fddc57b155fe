import type { EventDetail } from '@hoa/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { Button, useSetToast } from '../../ui';

export function AddToCalendarButton({ event }: { event: EventDetail }): ReactNode {
  const { calendar, links } = useServices();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const { run, isRunning } = useAction(async () => {
    const result = await calendar.addEntry(event);
    if (result === 'saved') {
      showSuccess('Added to your calendar.');
    } else if (result === 'denied') {
      const action = { label: 'Open Settings', onPress: () => void links.openSettings() };
      setToast({ message: 'Calendar access is off.', action });
    }
  });
  return (
    <Button
      label="Add to calendar"
      icon={CalendarPlus}
      variant="surface"
      isLoading={isRunning}
      onPress={run}
    />
  );
}
