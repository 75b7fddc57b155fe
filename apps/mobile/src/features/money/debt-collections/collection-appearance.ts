import {
  COLLECTION_STEP_NAMES,
  type DebtCollection,
  type DebtCollectionAction,
  type DebtCollectionStage,
} from '@hoa/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { BadgeProps, IconGlyph } from '../../../ui';

export const STAGE_BADGES: Record<DebtCollectionStage, BadgeProps> = {
  paid_up: { label: 'Not overdue', tone: 'primary' },
  overdue: { label: 'Overdue', tone: 'warning' },
  past_due_letter: { label: 'First letter', tone: 'warning' },
  final_notice: { label: 'Final notice', tone: 'danger' },
  referral: { label: 'Referred', tone: 'danger' },
  on_plan: { label: 'On a plan', tone: 'info' },
  on_hold: { label: 'On hold', tone: 'neutral' },
};

interface ActionAppearance {
  label: string;
  description: string;
  icon: IconGlyph;
}

const REPEAT_DESCRIPTION = "The owner's time starts over";

const ACTION_APPEARANCES: Record<DebtCollectionAction, ActionAppearance> = {
  send_past_due_letter: {
    label: 'Review the past-due letter',
    description: 'It goes by mail too',
    icon: Send,
  },
  send_final_notice: {
    label: 'Review the final notice',
    description: 'It goes by certified mail',
    icon: Send,
  },
  refer: { label: 'Record a referral', description: "It needs the board's vote", icon: Scale },
  withdraw_step: { label: 'Withdraw', description: 'If it was a mistake', icon: Undo2 },
  start_plan: {
    label: 'Start a payment plan',
    description: 'Monthly payments, with no late fees',
    icon: CalendarCheck,
  },
  end_plan: { label: 'End the plan', description: 'All that is left falls due', icon: CalendarX },
  cancel_plan: {
    label: 'Cancel the plan',
    description: 'For a mistake, or for new terms',
    icon: Undo2,
  },
  resume_plan: { label: 'Resume the plan', description: 'With the same dates and amounts', icon: CirclePlay },
  set_hold: { label: 'Place a hold', description: 'For an attorney or a bankruptcy', icon: CirclePause },
  lift_hold: { label: 'Lift the hold', description: 'Bills and late fees start again', icon: CirclePlay },
};

export function getActionAppearance(
  collection: DebtCollection,
  action: DebtCollectionAction,
): ActionAppearance {
  const appearance = ACTION_APPEARANCES[action];
  const step = collection.steps.at(-1);
  if (step !== undefined && action === `send_${step.kind}`) {
    return {
      ...appearance,
      label: `Send the ${COLLECTION_STEP_NAMES[step.kind]} again`,
      description: REPEAT_DESCRIPTION,
    };
  }
  if (step !== undefined && action === 'withdraw_step') {
    return { ...appearance, label: `Withdraw the ${COLLECTION_STEP_NAMES[step.kind]}` };
  }
  if (collection.hold !== null && action === 'set_hold') {
    return {
      ...appearance,
      label: 'Correct the hold',
      description: 'Change it, or remove a mistake',
    };
  }
  return appearance;
}
