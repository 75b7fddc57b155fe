import { canAttendEvent, EVENT_FULL_MESSAGE, type CommunityEvent } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Cross from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, ButtonRow, type ButtonProps } from '../../ui';
import { useRsvp } from './use-rsvp';

/** The label tells the chosen answer too, for screen readers and for a disabled button. */
const APPEARANCES = {
  yes: { label: "I'll go", variant: 'secondary' },
  chosenYes: { label: 'Going', variant: 'primary', icon: Check },
  no: { label: "Can't go", variant: 'neutral' },
  chosenNo: { label: 'Not going', variant: 'primary', icon: Cross },
} satisfies Record<string, Omit<ButtonProps, 'onPress'>>;

export function RsvpButtons({ event }: { event: CommunityEvent }): ReactNode {
  const isOnline = useIsOnline();
  const sendAnswer = useRsvp(event);
  if (!canAttendEvent(event)) {
    return <Button label={EVENT_FULL_MESSAGE} isDisabled onPress={() => sendAnswer('yes')} />;
  }
  return (
    <ButtonRow>
      <Button
        {...(event.myAnswer === 'yes' ? APPEARANCES.chosenYes : APPEARANCES.yes)}
        isDisabled={!isOnline}
        onPress={() => sendAnswer('yes')}
      />
      <Button
        {...(event.myAnswer === 'no' ? APPEARANCES.chosenNo : APPEARANCES.no)}
        isDisabled={!isOnline}
        onPress={() => sendAnswer('no')}
      />
    </ButtonRow>
  );
}
