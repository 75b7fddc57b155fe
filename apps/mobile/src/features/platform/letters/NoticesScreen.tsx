import { endpoints } from '@hoa/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { LetterRow } from '../../../components/letters/LetterRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoUnitState } from '../../../components/units/NoUnitState';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';

export function NoticesScreen(): ReactNode {
  const { units } = useMembership();
  const query = useEndpointPages(endpoints.listLetters, { isOwn: true });
  return (
    <ListScreen
      query={query}
      subject="your notices"
      renderItem={(letter) => <LetterRow letter={letter} />}
      emptyState={
        units.length === 0 ? (
          <NoUnitState />
        ) : (
          <EmptyState
            icon={MailCheck}
            title="You have no notices."
            message="If the board writes to you about your home, the letter will be here."
          />
        )
      }
    />
  );
}
