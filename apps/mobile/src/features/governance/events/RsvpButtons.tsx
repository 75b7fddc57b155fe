import { EVENT_FULL_MESSAGE, getMaxHeadCount, type CommunityEvent } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Cross from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../services';
import {
  Button,
  ButtonRow,
  createThemedStyles,
  HStack,
  IconButton,
  radii,
  sizes,
  Text,
  VStack,
  type ButtonProps,
} from '../../../ui';
import { useRsvp } from './use-rsvp';

/** The label tells the chosen answer too, for screen readers and for a disabled button. */
const APPEARANCES = {
  yes: { label: "I'll go", variant: 'secondary' },
  chosenYes: { label: 'Going', variant: 'primary', icon: Check },
  no: { label: "Can't go", variant: 'neutral' },
  chosenNo: { label: 'Not going', variant: 'primary', icon: Cross },
} satisfies Record<string, Omit<ButtonProps, 'onPress'>>;

interface HeadCountStepperProps {
  event: CommunityEvent;
  onChange: (headCount: number) => void;
}

function HeadCountStepper({ event, onChange }: HeadCountStepperProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { myHeadCount } = event;
  return (
    <HStack gap="sm" justify="space-between" canWrap>
      <VStack style={styles.label}>
        <Text weight="medium">How many of you?</Text>
        <Text variant="caption" color="textMuted">
          {event.attendeeCount === event.capacity ? 'No more spots' : 'You and your guests'}
        </Text>
      </VStack>
      <HStack style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="One person fewer"
          isDisabled={!isOnline || myHeadCount <= 1}
          onPress={() => onChange(myHeadCount - 1)}
        />
        <Text variant="heading" align="center" isTabular style={styles.count}>
          {myHeadCount}
        </Text>
        <IconButton
          icon={Plus}
          label="One more person"
          isDisabled={!isOnline || myHeadCount >= getMaxHeadCount(event)}
          onPress={() => onChange(myHeadCount + 1)}
        />
      </HStack>
    </HStack>
  );
}

export function RsvpButtons({ event }: { event: CommunityEvent }): ReactNode {
  const isOnline = useIsOnline();
  const sendRsvp = useRsvp(event);
  if (getMaxHeadCount(event) === 0) {
    return <Button label={EVENT_FULL_MESSAGE} isDisabled onPress={() => sendRsvp({ answer: 'yes' })} />;
  }
  return (
    <VStack gap="md">
      <ButtonRow>
        <Button
          {...(event.myAnswer === 'yes' ? APPEARANCES.chosenYes : APPEARANCES.yes)}
          isDisabled={!isOnline}
          onPress={() => sendRsvp({ answer: 'yes' })}
        />
        <Button
          {...(event.myAnswer === 'no' ? APPEARANCES.chosenNo : APPEARANCES.no)}
          isDisabled={!isOnline}
          onPress={() => sendRsvp({ answer: 'no' })}
        />
      </ButtonRow>
      {event.myAnswer === 'yes' && (
        <HeadCountStepper event={event} onChange={(headCount) => sendRsvp({ answer: 'yes', headCount })} />
      )}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { maxWidth: '100%' },
  stepper: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  count: { minWidth: sizes.largeIcon },
}));
