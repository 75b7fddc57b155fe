// A process is a matter that the board takes through fixed stages, such as a violation. Each one declares a `Process`,
// which decides what is allowed, and one function that returns its `NextStep`, which every screen and report shows.

import * as v from 'valibot';
import type { CalendarDate } from './calendar-dates';

/** Why an action is not allowed. If waiting is enough, `message` says from when it is. */
export interface Refusal {
  code: string;
  message: string;
}

interface Transition<State, Stage extends string, Action extends string> {
  action: Action;
  from: readonly Stage[];
  /** Absent for an action that keeps the stage, and a list for one whose result decides. */
  to?: Stage | readonly Stage[];
  /** A further condition, such as a period that must have passed. Returns null when it is met. */
  getRefusal?: (state: State) => Refusal | null;
}

/** `State` holds the facts of one matter and today's date, so the stage is derived and cannot go out of date. */
export interface Process<State, Stage extends string, Action extends string> {
  getStage: (state: State) => Stage;
  transitions: readonly Transition<State, Stage, Action>[];
  /** Explains why an action that has no transition from a stage is refused there. */
  stageMessages: Record<Stage, string>;
  /** The error code of that refusal, where it is not `invalid_transition`. */
  stageCodes?: Partial<Record<Stage, string>>;
}

/** Lists the actions that a screen offers. `getActionRefusal` says which of them are not allowed yet. */
export function listOfferedActions<State, Stage extends string, Action extends string>(
  { getStage, transitions }: Process<State, Stage, Action>,
  state: NoInfer<State>,
): Action[] {
  const stage = getStage(state);
  return transitions.filter(({ from }) => from.includes(stage)).map(({ action }) => action);
}

/** Returns why `action` is not allowed in `state`, or null when it is. The server and the app both call it. */
export function getActionRefusal<State, Stage extends string, Action extends string>(
  { getStage, transitions, stageMessages, stageCodes }: Process<State, Stage, Action>,
  state: NoInfer<State>,
  action: NoInfer<Action>,
): Refusal | null {
  const stage = getStage(state);
  const transition = transitions.find((row) => row.action === action && row.from.includes(stage));
  if (transition === undefined) {
    return { code: stageCodes?.[stage] ?? 'invalid_transition', message: stageMessages[stage] };
  }
  return transition.getRefusal?.(state) ?? null;
}

/** Who reads a step or a milestone. Each gets their own wording. */
export type ProcessReader = 'board' | 'owner';

export const nextStepSchema = v.object({
  /** A short sentence, such as "Set a hearing date." */
  title: v.string(),
  message: v.string(),
  /** The day by which the step must be taken, or until which it waits. */
  date: v.nullable(v.string()),
  /** `due` and `late` need the reader. A missed deadline is `late`, and never blocks the step. */
  status: v.picklist(['waiting', 'due', 'late']),
});
export type NextStep = v.InferOutput<typeof nextStepSchema>;

/** Returns the title of `step` without its period, for a row or a report. */
export function getStepLabel(step: Pick<NextStep, 'title'>): string {
  return step.title.replace(/\.$/, '');
}

/** The status of a step that can be taken now and must be taken by `dueDate`. */
export function getDeadlineStatus(dueDate: CalendarDate, today: CalendarDate): NextStep['status'] {
  return dueDate < today ? 'late' : 'due';
}

/** One line of a process's timeline. */
export interface Milestone {
  title: string;
  detail: string;
  status: 'done' | 'current' | 'upcoming';
}
