import type { EventDetail } from '@hoa/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useAction } from '../../../components/actions/use-action';
import { useDenialToast, useFeedback } from '../../../components/actions/use-feedback';
import { useServices } from '../../../services';
import { Button } from '../../../ui';

export function AddToCalendarButton({ event }: { event: EventDetail }): ReactNode {
  const { calendar } = useServices();
  const { showSuccess } = useFeedback();
  const showDenial = useDenialToast();
  const { run, isRunning } = useAction(async () => {
    const result = await calendar.addEntry(event);
    if (result === 'saved') {
      showSuccess('Added to your calendar.');
    } else if (result === 'denied') {
      showDenial('Calendar access is off.');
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
