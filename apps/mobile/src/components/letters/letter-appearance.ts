import {
  countDaysBetween,
  formatCount,
  formatInstant,
  UNOPENED_LETTER_DAYS,
  type CalendarDate,
  type LetterEvent,
  type LetterEventKind,
  type LetterSummary,
  type MatterStatus,
  type OwnerPreference,
  type PaperReason,
} from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { BadgeProps } from '../../ui';
import type { TimelineStep } from '../details/Timeline';

export const NEEDS_MAILING_BADGE: BadgeProps = { label: 'Needs mailing', tone: 'warning' };

const MATTER_BADGES: Record<MatterStatus, BadgeProps | undefined> = {
  open: undefined,
  escalated: { label: 'Escalated', tone: 'danger' },
  fixed: { label: 'Fixed', tone: 'primary' },
  paid: { label: 'Paid', tone: 'primary' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const PAPER_REASON_TEXTS: Record<PaperReason, string> = {
  required: 'This kind of letter always goes by mail.',
  preferred: 'The owner asked for paper.',
  unreachable: "It can't reach the owner in the app or by e-mail.",
  held: 'The daily limit has put its e-mail on hold. You can also wait until that goes out.',
  unopened: `Nobody opened it in ${UNOPENED_LETTER_DAYS} days.`,
};

export const LETTER_EVENT_STEPS: Record<LetterEventKind, Omit<TimelineStep, 'key'>> = {
  mailed: { title: 'Mailed', icon: Mail, tone: 'info' },
  mailing_corrected: { title: 'Mailing corrected', icon: Pencil, tone: 'neutral' },
  mailing_removed: { title: 'Mailing removed', icon: Undo2, tone: 'neutral' },
  mailing_canceled: { title: 'Taken out of To mail', icon: MailX, tone: 'neutral' },
  mailing_restored: { title: 'Put back in To mail', icon: Undo2, tone: 'neutral' },
  copied: { title: 'Copied to a tenant', icon: Send, tone: 'info' },
  read: { title: 'Opened in the app', icon: Eye, tone: 'info' },
  acknowledged: { title: 'Acknowledged', tone: 'info' },
  responded: { title: 'Owner responded', icon: MessageSquare, tone: 'info' },
  replied: { title: 'Board replied', icon: Reply, tone: 'info' },
};

export function getLetterBadge(
  letter: LetterSummary,
  { isBoardView }: { isBoardView: boolean },
): BadgeProps | undefined {
  if (letter.isUnread) {
    return { label: 'New', tone: 'warning' };
  }
  if (letter.isReplaced) {
    return { label: 'Replaced', tone: 'neutral' };
  }
  if (letter.needsMailing && isBoardView) {
    return NEEDS_MAILING_BADGE;
  }
  const acknowledgmentBadge: BadgeProps | undefined =
    letter.acknowledgedAt === null ? undefined : { label: 'Acknowledged', tone: 'info' };
  return MATTER_BADGES[letter.matterStatus] ?? acknowledgmentBadge;
}

export function describeTimeLeft(deadline: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} late`;
  }
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

/** The second line of a step in the history of a letter or a violation. */
export function describeHistoryEvent(
  { createdAt, authorName, detail }: Omit<LetterEvent, 'kind'>,
  timeZone: string,
): string {
  return `${formatInstant(createdAt, timeZone, 'dateTime')} · by ${authorName}\n${detail}`.trim();
}

/** Returns undefined for a preference that nobody has set. */
export function describePreferenceChange(
  { setAt, setByName }: OwnerPreference,
  timeZone: string,
): string | undefined {
  return setAt === null ? undefined : `Set by ${setByName} on ${formatInstant(setAt, timeZone, 'long')}.`;
}
