import {
  formatDate,
  formatInstant,
  joinDetails,
  type BankRecord,
  type BankRecordType,
  type CalendarDate,
  type ClearingStatus,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import type { Query } from '../../api/query-state';
import { useMembership } from '../../session/contexts';
import { DetailRow, Footnote, HeaderButton, HeaderRight, RowGroup, type BadgeProps } from '../../ui';
import { ActionList } from '../actions/ActionList';
import { AmountHeading, AmountScreenSkeleton, VoidBanner } from '../details/AmountHeading';
import { QueryScreen } from '../screens/QueryScreen';
import { BANK_RECORD_NOUNS } from './journal-records';

const CLEARING_LABELS: Record<ClearingStatus, string | undefined> = {
  uncleared: undefined,
  matched: 'Cleared',
  reconciled: 'Reconciled',
};

interface RecordSummary {
  title: string;
  subtitle: string;
  date: CalendarDate;
}

interface BankRecordScreenProps<Saved extends BankRecord> {
  query: Query<Saved>;
  recordType: BankRecordType;
  getSummary: (record: Saved) => RecordSummary;
  onEdit: (record: Saved) => void;
  /** Opens a form with the values of a void record, which undoes the void. */
  onCopy: (record: Saved) => void;
  /** The rows between the date and the memo, each with a key. */
  renderDetails?: (record: Saved) => ReactNode[];
  renderSections?: (record: Saved) => ReactNode;
}

function getStatusBadge({ voiding, clearingStatus }: BankRecord): BadgeProps | undefined {
  if (voiding !== null) {
    return { label: 'Void' };
  }
  const label = CLEARING_LABELS[clearingStatus];
  return label === undefined ? undefined : { label, tone: 'primary', icon: Check };
}

function RecordContent<Saved extends BankRecord>({
  record,
  recordType,
  getSummary,
  onEdit,
  onCopy,
  renderDetails,
  renderSections,
}: BankRecordScreenProps<Saved> & { record: Saved }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const { id: recordId, amountCents, memo, postedOn, voiding, lockMessage } = record;
  const { title, subtitle, date } = getSummary(record);
  const noun = BANK_RECORD_NOUNS[recordType];
  const copyAction = { label: 'Enter it again', icon: RotateCcw, onPress: () => onCopy(record) };
  const voidAction = {
    label: `Void this ${noun}`,
    icon: Ban,
    isDestructive: true,
    onPress: () => navigation.navigate('VoidBankRecord', { recordType, recordId, title, date, amountCents }),
  };

  return (
    <>
      <AmountHeading
        title={title}
        amountCents={amountCents}
        subtitle={subtitle}
        isVoid={voiding !== null}
        badge={getStatusBadge(record)}
      />
      {voiding ? (
        <VoidBanner {...voiding} />
      ) : (
        <HeaderRight>
          <HeaderButton label="Edit" onPress={() => onEdit(record)} />
        </HeaderRight>
      )}
      <RowGroup>
        <DetailRow label="Date" value={formatDate(date, 'medium')} />
        {postedOn !== null && postedOn !== date && (
          <DetailRow label="Counts on" value={formatDate(postedOn, 'medium')} />
        )}
        {renderDetails?.(record)}
        {memo !== '' && <DetailRow label="Memo" value={memo} />}
        <DetailRow
          label="Added by"
          value={joinDetails([record.authorName, formatInstant(record.createdAt, timeZone, 'short')])}
        />
      </RowGroup>
      {renderSections?.(record)}
      {lockMessage === null && <ActionList actions={[voiding ? copyAction : voidAction]} />}
      {lockMessage !== null && <Footnote icon={Lock}>{lockMessage}</Footnote>}
    </>
  );
}

/** The detail screen of an expense, other income, a deposit or a transfer. */
export function BankRecordScreen<Saved extends BankRecord>(props: BankRecordScreenProps<Saved>): ReactNode {
  return (
    <QueryScreen
      query={props.query}
      subject={`this ${BANK_RECORD_NOUNS[props.recordType]}`}
      skeleton={<AmountScreenSkeleton />}
    >
      {(record) => <RecordContent record={record} {...props} />}
    </QueryScreen>
  );
}
