import {
  canViewBoardRecords,
  describeLetterOutcome,
  formatRecentDate,
  formatUnitName,
  joinDetails,
  type LetterSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { BadgeRow } from '../rows/BadgeRow';
import { getLetterBadge } from './letter-appearance';

interface LetterRowProps {
  letter: LetterSummary;
  /** For a row among other kinds of record. The subject then moves to the subtitle. */
  title?: string;
}

/** A letter that the member has received. */
export function LetterRow({ letter, title }: LetterRowProps): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const { units, today } = membership;
  const deadline = describeLetterOutcome(letter) === null ? letter.deadline : null;
  const details = [
    (canViewBoardRecords(membership) || units.length > 1) && formatUnitName(letter.unitLabel),
    title === undefined ? letter.deadline === null && letter.title : letter.subject,
    deadline
      ? `${deadline.label} ${formatRecentDate(deadline.date, today)}`
      : `Issued ${formatRecentDate(letter.issuedOn, today)}`,
  ];
  return (
    <BadgeRow
      icon={Mail}
      title={title ?? letter.subject}
      subtitle={joinDetails(details)}
      badge={getLetterBadge(letter, { isBoardView: false })}
      onPress={() => navigation.navigate('Letter', { letterId: letter.id })}
    />
  );
}
