import {
  formatCount,
  formatInstant,
  formatNumber,
  formatRecentDate,
  formatUnitName,
  getCalendarDate,
  type ElectionStatus,
  type ElectionSummary,
  type PendingBallot,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import type { BadgeProps } from '../../ui';
import { BadgeRow } from '../rows/BadgeRow';

export const ELECTION_BADGES: Record<ElectionStatus, BadgeProps> = {
  draft: { label: 'Draft' },
  open: { label: 'Open', tone: 'primary' },
  ended: { label: 'Ended', tone: 'warning' },
  counting: { label: 'Counting', tone: 'warning' },
  closed: { label: 'Result', tone: 'info' },
  canceled: { label: 'Canceled', tone: 'danger' },
};

/** Formats `Closes Nov 18, 7:30 PM`, with the year when that is far from today. */
export function useClosingText({ closesAt, status }: Pick<ElectionSummary, 'closesAt' | 'status'>): string {
  const { timeZone, today } = useMembership();
  const time = `${formatRecentDate(getCalendarDate(closesAt, timeZone), today)}, ${formatInstant(closesAt, timeZone, 'time')}`;
  if (status === 'canceled') {
    return `Was to close ${time}`;
  }
  return `${status === 'draft' || status === 'open' ? 'Closes' : 'Closed'} ${time}`;
}

export function formatTurnout({ votedCount, eligibleCount }: ElectionSummary): string {
  return `${formatNumber(votedCount)} of ${formatCount(eligibleCount, 'home')} voted`;
}

export function ElectionRow({ election }: { election: ElectionSummary }): ReactNode {
  const navigation = useNavigation();
  const closingText = useClosingText(election);
  const hasTurnout = election.status !== 'draft' && election.status !== 'canceled';
  return (
    <BadgeRow
      icon={VoteIcon}
      title={election.title}
      subtitle={hasTurnout ? `${closingText}\n${formatTurnout(election)}` : closingText}
      badge={ELECTION_BADGES[election.status]}
      onPress={() => navigation.navigate('Election', { electionId: election.id })}
    />
  );
}

/** Opens the ballot itself, so that voting takes three taps from Home or Today. */
export function PendingBallotRow({ ballot }: { ballot: PendingBallot }): ReactNode {
  const { electionId, unitId, isPaperOnly } = ballot;
  const navigation = useNavigation();
  const closingText = useClosingText({ ...ballot, status: 'open' });
  const hasSeveralUnits = useMembership().units.length > 1;
  return (
    <BadgeRow
      icon={VoteIcon}
      title={ballot.title}
      subtitle={hasSeveralUnits ? `${formatUnitName(ballot.unitLabel)}\n${closingText}` : closingText}
      badge={{ label: isPaperOnly ? 'On paper' : 'Vote', tone: 'primary' }}
      onPress={() =>
        isPaperOnly
          ? navigation.navigate('Election', { electionId })
          : navigation.navigate('Ballot', { electionId, unitId })
      }
    />
  );
}
