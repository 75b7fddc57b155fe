import {
  endpoints,
  formatCount,
  formatDate,
  formatUnitName,
  joinDetails,
  MAILING_METHOD_LABELS,
  type Mailing,
} from '@hoa/contract';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Mails from 'lucide-react-native/icons/mails';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, IconTile, Row, RowGroup } from '../../../ui';

/** Formats `12 letters`, or `1 letter to Unit 4B`. */
export function formatMailingTitle({ letterCount, unitLabel }: Mailing): string {
  const lettersText = formatCount(letterCount, 'letter');
  return unitLabel === null ? lettersText : `${lettersText} to ${formatUnitName(unitLabel)}`;
}

export function describeMailing({ mailedOn, method }: Mailing): string {
  return joinDetails([formatDate(mailedOn, 'medium'), MAILING_METHOD_LABELS[method]]);
}

export function MailingsScreen({ navigation }: ScreenProps<'Mailings'>): ReactNode {
  const query = useEndpointPages(endpoints.listMailings, {});
  return (
    <ListScreen
      query={query}
      subject="the mailings"
      renderSummary={() => (
        <RowGroup>
          <Row
            title="All letters"
            subtitle="By app, e-mail and paper"
            leading={<IconTile icon={Mails} tone="primary" />}
            onPress={() => navigation.navigate('SentLetters', {})}
          />
        </RowGroup>
      )}
      renderItem={(mailing) => (
        <Row
          title={formatMailingTitle(mailing)}
          subtitle={describeMailing(mailing)}
          leading={<IconTile icon={Mailbox} />}
          onPress={() => navigation.navigate('SentLetters', { mailingId: mailing.id })}
        />
      )}
      getSectionTitle={() => 'On paper'}
      emptyState={
        <EmptyState
          icon={Mailbox}
          title="Nothing has been mailed yet."
          message="Each mailing that you record is kept here."
        />
      }
    />
  );
}
