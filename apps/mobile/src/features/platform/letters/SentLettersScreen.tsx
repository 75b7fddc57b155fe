import {
  endpoints,
  formatRecentDate,
  formatUnitName,
  getCalendarDate,
  joinDetails,
  type LetterSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Mails from 'lucide-react-native/icons/mails';
import type { ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { getLetterBadge } from '../../../components/letters/letter-appearance';
import { BadgeRow } from '../../../components/rows/BadgeRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership, type CurrentMembership } from '../../../session/contexts';
import { Button, EmptyState, TitleBlock } from '../../../ui';
import { describeMailing, formatMailingTitle } from './MailingsScreen';

function describeDelivery(letter: LetterSummary, { timeZone, today }: CurrentMembership): string {
  const { emailedAt, openedOn, mailedOn, mailingMethod } = letter;
  const mailingVerb = mailingMethod === 'hand_delivery' ? 'Handed over' : 'Mailed';
  const steps = joinDetails([
    emailedAt && `E-mailed ${formatRecentDate(getCalendarDate(emailedAt, timeZone), today)}`,
    mailedOn && `${mailingVerb} ${formatRecentDate(mailedOn, today)}`,
    openedOn && `Opened ${formatRecentDate(openedOn, today)}`,
  ]);
  return steps || 'Has reached nobody';
}

function SentLetterRow({ letter }: { letter: LetterSummary }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  return (
    <BadgeRow
      icon={Mail}
      title={joinDetails([formatUnitName(letter.unitLabel), letter.subject])}
      subtitle={describeDelivery(letter, membership)}
      badge={
        letter.needsMailing || letter.isReplaced ? getLetterBadge(letter, { isBoardView: true }) : undefined
      }
      onPress={() => navigation.navigate('Letter', { letterId: letter.id })}
    />
  );
}

/** The board's list of letters, with how and when each reached its home. Its parameters filter it. */
export function SentLettersScreen({ navigation, route }: ScreenProps<'SentLetters'>): ReactNode {
  const { mailingId } = route.params;
  const query = useEndpointPages(endpoints.listLetters, route.params);
  const mailing = useEndpointQuery(endpoints.getMailing, mailingId === undefined ? null : { mailingId }).data;
  return (
    <ListScreen
      query={query}
      subject="the letters"
      renderSummary={() =>
        mailing && <TitleBlock title={formatMailingTitle(mailing)} subtitle={describeMailing(mailing)} />
      }
      renderItem={(letter) => <SentLetterRow letter={letter} />}
      emptyState={
        <EmptyState
          icon={Mails}
          title="No letters here."
          message="A letter is listed once it has been issued."
        />
      }
      footer={
        mailing && (
          <Button
            label="Correct this record"
            variant="secondary"
            onPress={() => navigation.navigate('MailingEditor', { mailingId: mailing.id })}
          />
        )
      }
    />
  );
}
