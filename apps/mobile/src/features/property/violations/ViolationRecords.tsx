import {
  formatCents,
  formatCount,
  formatRecentDate,
  type NoticeSummary,
  type Violation,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup } from '../../../ui';

function describeNoticeState({ isReplaced, needsMailing, acknowledgedAt }: NoticeSummary): string {
  if (isReplaced) {
    return 'Replaced';
  }
  if (needsMailing) {
    return 'Not mailed yet';
  }
  return acknowledgedAt === null ? 'Not acknowledged' : 'Acknowledged';
}

interface ViolationRecordsProps {
  violation: Violation;
  onPreview: () => void;
}

/** Links to the notices and the fine of `violation`, or to the preview of a draft's notice. */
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
      {notices.map((notice) => (
        <Row
          key={notice.id}
          title={`Notice ${notice.number}`}
          subtitle={`${formatRecentDate(notice.issuedOn, today)} · ${describeNoticeState(notice)}`}
          leading={<IconTile icon={FileText} tone={notice.needsMailing ? 'warning' : 'info'} />}
          onPress={() => navigation.navigate('Letter', { letterId: notice.id })}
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
