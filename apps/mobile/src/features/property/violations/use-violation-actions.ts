import {
  getActionRefusal,
  getPendingHearing,
  getViolationNextStep,
  HEARING_NOTICE_DAYS,
  listOfferedActions,
  needsHearingBeforeFine,
  OWN_MATTER_MESSAGE,
  VIOLATION_PROCESS,
  type Violation,
  type ViolationAction,
  type ViolationOutcome,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gavel from 'lucide-react-native/icons/gavel';
import Hand from 'lucide-react-native/icons/hand';
import Receipt from 'lucide-react-native/icons/receipt';
import { useMembership } from '../../../session/contexts';
import { listOwnedUnits } from '../../../session/selection';
import type { Action, IconGlyph } from '../../../ui';

/** The board's actions that open a form. Issuing a notice has checks of its own. */
type FormAction = Exclude<ViolationAction, 'issue_notice' | 'report_fix'>;

interface ActionDescription extends Action {
  subtitle: string;
  icon: IconGlyph;
}

interface OfferedAction extends ActionDescription {
  name: FormAction;
  /** Why the action is not allowed, and from when it is. */
  disabledReason: string | undefined;
}

function useActionDescriptions(violation: Violation): Record<FormAction, ActionDescription | null> {
  const navigation = useNavigation();
  const isOwner = listOwnedUnits(useMembership()).some(({ id }) => id === violation.unitId);
  const { id: violationId, category, unitLabel, facts } = violation;
  const { notice, fixReport } = facts;
  const hearing = getPendingHearing(facts);
  const isMove = Boolean(hearing?.schedule);
  const openOutcome = (outcome: ViolationOutcome): void =>
    navigation.navigate('ViolationOutcome', { violationId, outcome });
  return {
    request_hearing:
      notice && !hearing?.request
        ? {
            label: isOwner ? 'Ask for a hearing' : 'Record a hearing request',
            subtitle: isOwner ? 'Give your side before any fine' : 'If they asked by mail or in person',
            icon: Hand,
            onPress: () =>
              navigation.navigate('RequestHearing', {
                noticeId: notice.id,
                category,
                unitLabel,
                isRecordedByBoard: !isOwner,
              }),
          }
        : null,
    schedule_hearing: {
      label: isMove ? 'Move hearing' : 'Set a hearing',
      subtitle: `The owner gets ${HEARING_NOTICE_DAYS} days' notice`,
      icon: Gavel,
      onPress: () => navigation.navigate('ScheduleHearing', { violationId, isMove }),
    },
    decide: hearing && {
      label: 'Record decision',
      subtitle: 'And send its letter',
      icon: Gavel,
      onPress: () => navigation.navigate('HearingDecision', { violationId, hearingId: hearing.id }),
    },
    cancel_hearing: hearing && {
      label: 'Cancel the hearing',
      subtitle: 'If the owner no longer wants it',
      icon: CalendarX,
      onPress: () =>
        navigation.navigate('ViolationReason', {
          action: 'cancel_hearing',
          recordId: hearing.id,
          category,
          unitLabel,
        }),
    },
    reject_fix: fixReport && {
      label: 'Not fixed yet',
      subtitle: 'Tell the owner what is left to do',
      icon: CircleX,
      onPress: () =>
        navigation.navigate('ViolationReason', {
          action: 'reject_fix',
          recordId: fixReport.id,
          category,
          unitLabel,
        }),
    },
    // A hearing's decision escalates by itself.
    escalate: needsHearingBeforeFine(facts)
      ? null
      : {
          label: 'Escalate',
          subtitle: 'The step before a fine',
          icon: ChevronsUp,
          onPress: () => openOutcome('escalated'),
        },
    fine: {
      label: 'Add a fine',
      subtitle: 'With a letter to the owner',
      icon: Receipt,
      onPress: () => navigation.navigate('AddFine', { violationId }),
    },
    mark_fixed: {
      label: 'Mark as fixed',
      subtitle: 'Ends the violation',
      icon: Check,
      onPress: () => openOutcome('cured'),
    },
    close: {
      label: 'Close violation',
      subtitle: 'Take no further action',
      icon: Archive,
      onPress: () => openOutcome('closed'),
    },
  };
}

/** Splits the actions of the violation's stage into that of its next step, Mark as fixed, and the others. */
export function useViolationActions(violation: Violation): {
  nextAction: OfferedAction | undefined;
  fixedAction: OfferedAction | undefined;
  otherActions: OfferedAction[];
} {
  const { facts, canDecide } = violation;
  const descriptions = useActionDescriptions(violation);
  const actions = listOfferedActions(VIOLATION_PROCESS, facts)
    .filter((name) => name !== 'issue_notice' && name !== 'report_fix')
    .flatMap((name) => {
      const description = descriptions[name];
      const isPermitted = canDecide || name === 'request_hearing';
      const disabledReason = isPermitted
        ? getActionRefusal(VIOLATION_PROCESS, facts, name)?.message
        : OWN_MATTER_MESSAGE;
      return description === null ? [] : { ...description, name, disabledReason };
    });
  const nextStep = getViolationNextStep(facts, 'board');
  const nextAction = actions.find(({ name }) => name === nextStep?.action);
  const fixedAction = actions.find(({ name }) => name === 'mark_fixed');
  return {
    nextAction,
    fixedAction,
    otherActions: actions.filter((action) => action !== nextAction && action !== fixedAction),
  };
}
