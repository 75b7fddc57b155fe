import {
  formatCents,
  formatCount,
  formatLetterName,
  formatRecentDate,
  LETTER_POLICIES,
  type LetterSummary,
  type Violation,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup } from '../../../ui';

type ListedLetter = Pick<
  LetterSummary,
  'id' | 'kind' | 'number' | 'issuedOn' | 'isReplaced' | 'needsMailing' | 'acknowledgedAt' | 'mailedOn'
>;

function describeLetterState({ isReplaced, needsMailing, acknowledgedAt, mailedOn }: ListedLetter): string {
  if (isReplaced) {
    return 'Replaced';
  }
  if (needsMailing) {
    return 'Not mailed yet';
  }
  if (acknowledgedAt !== null) {
    return 'Acknowledged';
  }
  return mailedOn === null ? 'Not acknowledged' : 'Mailed';
}

/** Returns the newest first. */
function listLetters({ notices, letters }: Violation): ListedLetter[] {
  return [...notices.map((notice) => ({ ...notice, kind: 'violation_notice' as const })), ...letters].sort(
    (first, second) => second.number - first.number,
  );
}

interface ViolationRecordsProps {
  violation: Violation;
  onPreview: () => void;
}

/** Links to the letters and the fine of `violation`, or to the preview of a draft's notice. */
export function ViolationRecords({ violation, onPreview }: ViolationRecordsProps): ReactNode {
  const navigation = useNavigation();
  const { fine, notices, ownerNames, today } = violation;
  const canPreview = violation.status === 'draft' && !violation.isFormerOwner;
  if (!canPreview && notices.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {canPreview && (
        <Row
          title="Preview the notice"
          subtitle={ownerNames.length > 0 && `Goes to ${formatCount(ownerNames.length, 'owner')}`}
          leading={<IconTile icon={FileText} />}
          onPress={onPreview}
        />
      )}
      {listLetters(violation).map((letter) => (
        <Row
          key={letter.id}
          title={
            letter.kind === 'violation_notice' ? formatLetterName(letter) : LETTER_POLICIES[letter.kind].label
          }
          subtitle={`${formatRecentDate(letter.issuedOn, today)} · ${describeLetterState(letter)}`}
          leading={<IconTile icon={FileText} tone={letter.needsMailing ? 'warning' : 'info'} />}
          onPress={() => navigation.navigate('Letter', { letterId: letter.id })}
        />
      ))}
      {fine && (
        <Row
          title={`${formatCents(fine.amountCents)} fine`}
          subtitle={fine.outstandingCents === 0 ? 'Paid' : `${formatCents(fine.outstandingCents)} left`}
          leading={<IconTile icon={Receipt} tone={fine.outstandingCents === 0 ? 'primary' : 'danger'} />}
          onPress={() => navigation.navigate('LedgerEntry', { entryId: fine.entryId })}
        />
      )}
    </RowGroup>
  );
}
