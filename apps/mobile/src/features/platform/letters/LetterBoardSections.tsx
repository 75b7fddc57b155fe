import {
  describeLetterOutcome,
  endpoints,
  formatCount,
  formatDate,
  LETTER_POLICIES,
  type LetterDetail,
  type LetterEvent,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MailX from 'lucide-react-native/icons/mail-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { Timeline } from '../../../components/details/Timeline';
import { describeHistoryEvent, LETTER_EVENT_STEPS } from '../../../components/letters/letter-appearance';
import { LetterDelivery } from '../../../components/letters/LetterDelivery';
import { useMembership } from '../../../session/contexts';
import { Footnote, IconTile, Row, RowGroup, Section } from '../../../ui';

export function LetterDeliverySection({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  const { id: letterId, deliveredOn } = letter;
  return (
    <Section title="Delivery">
      <LetterDelivery
        recipients={letter.recipients}
        mailings={letter.mailings}
        onMailingPress={(mailingId) => navigation.navigate('MailingEditor', { mailingId, letterId })}
      />
      {deliveredOn !== null && LETTER_POLICIES[letter.kind].isFormal && (
        <Footnote>{`The owner's time counts from ${formatDate(deliveredOn, 'long')}.`}</Footnote>
      )}
    </Section>
  );
}

export function LetterHistory({ events }: { events: LetterEvent[] }): ReactNode {
  const { timeZone } = useMembership();
  if (events.length === 0) {
    return null;
  }
  const steps = events.map((event) => ({
    ...LETTER_EVENT_STEPS[event.kind],
    key: String(event.id),
    detail: describeHistoryEvent(event, timeZone),
  }));
  return (
    <Section title="History">
      <Timeline steps={steps} />
    </Section>
  );
}

export function CancelMailingRow({ title, letterIds }: { title: string; letterIds: string[] }): ReactNode {
  const { showSuccess } = useFeedback();
  const setMailingCanceled = useEndpointMutation(endpoints.setMailingCanceled);

  async function cancelMailing(): Promise<void> {
    await setMailingCanceled({ letterIds, isCanceled: true });
    showSuccess('Taken out of To mail.');
  }

  return (
    <ActionRow
      icon={MailX}
      tone="neutral"
      title={title}
      confirmation={{
        title: `Take ${formatCount(letterIds.length, 'letter')} out of To mail?`,
        message: "That doesn't count as delivery. You can put a letter back from its own screen.",
        confirmLabel: 'Take out',
      }}
      onPress={cancelMailing}
    />
  );
}

/** The less common actions, at the end of the screen. */
export function LetterActions({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const setMailingCanceled = useEndpointMutation(endpoints.setMailingCanceled);
  const { isAboutViolation = false } = LETTER_POLICIES[letter.kind];
  const canRestore =
    letter.isMailingCanceled && letter.mailedOn === null && describeLetterOutcome(letter) === null;

  async function restoreMailing(): Promise<void> {
    await setMailingCanceled({ letterIds: [letter.id], isCanceled: false });
    showSuccess('Put back in To mail.');
  }

  if (!isAboutViolation && !letter.needsMailing && !canRestore) {
    return null;
  }
  return (
    <RowGroup>
      {isAboutViolation && (
        <Row
          title="Open the violation"
          leading={<IconTile icon={Flag} />}
          onPress={() => navigation.navigate('Violation', { violationId: letter.matterId }, { pop: true })}
        />
      )}
      {letter.needsMailing && <CancelMailingRow title="Don't mail this" letterIds={[letter.id]} />}
      {canRestore && (
        <ActionRow icon={Undo2} tone="neutral" title="Mail this after all" onPress={restoreMailing} />
      )}
    </RowGroup>
  );
}
