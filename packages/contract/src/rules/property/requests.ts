import { secondsInDay } from 'date-fns/constants';
import { addSecondsToInstant, type Instant } from '../calendar-dates';

export const REQUEST_CATEGORIES = ['plumbing', 'landscaping', 'common_area', 'other'] as const;
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];

export const REQUEST_CATEGORY_LABELS: Record<RequestCategory, string> = {
  plumbing: 'Plumbing',
  landscaping: 'Landscaping',
  common_area: 'Common area',
  other: 'Other',
};

export const REQUEST_STATUSES = ['submitted', 'in_progress', 'resolved', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const REQUEST_STATUS_LABELS: Record<RequestStatus, string> = {
  submitted: 'Submitted',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export function formatRequestStatus(request: { status: RequestStatus; isDeclined?: boolean }): string {
  return request.isDeclined ? 'Declined' : REQUEST_STATUS_LABELS[request.status];
}

export const OPEN_REQUEST_STATUSES: readonly RequestStatus[] = ['submitted', 'in_progress'];

export const REQUEST_FILTERS = ['open', 'resolved', 'closed'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

/** A filter's count stops here, so that a page costs the same however long the history is. */
export const MAX_REQUEST_FILTER_COUNT = 1000;

export const REQUEST_REOPEN_DAYS = 14;

/** The status changes that a member can make. */
export const REQUEST_ACTIONS = [
  'start',
  'resolve',
  'undo_resolve',
  'reopen',
  'confirm',
  'withdraw',
  'close_duplicate',
  'decline',
  'undo_close',
] as const;
export type RequestAction = (typeof REQUEST_ACTIONS)[number];

/** The steps of a timeline. `expire` is the automatic closing; `assign` and `unassign` keep the status. */
export const REQUEST_EVENTS = ['submit', ...REQUEST_ACTIONS, 'expire', 'assign', 'unassign'] as const;
export type RequestEvent = (typeof REQUEST_EVENTS)[number];

export const REQUEST_EVENT_LABELS: Record<RequestEvent, string> = {
  submit: 'Submitted',
  start: 'In progress',
  resolve: 'Resolved',
  undo_resolve: 'Back in progress',
  reopen: 'Reopened',
  confirm: 'Closed',
  withdraw: 'Withdrawn',
  close_duplicate: 'Closed as a duplicate',
  decline: 'Declined',
  undo_close: 'Reopened by the board',
  expire: 'Closed automatically',
  assign: 'Contractor assigned',
  unassign: 'Contractor removed',
};

/** Has a key for each action that requires a reason. */
export const MISSING_REQUEST_REASON_MESSAGES = {
  close_duplicate: 'Say which request this repeats.',
  decline: 'Say why the board is declining it.',
  undo_resolve: 'Say what is left to do.',
  undo_close: 'Say why you are reopening it.',
};
export type RequestActionWithReason = keyof typeof MISSING_REQUEST_REASON_MESSAGES;

export function isRequestReasonRequired(action: RequestAction): action is RequestActionWithReason {
  return action in MISSING_REQUEST_REASON_MESSAGES;
}

/** How a member relates to a request. */
export interface RequestCaller {
  isBoard: boolean;
  isCreator: boolean;
  /** True for the creator, and for the unit's owners when the creator is not a resident of the unit. */
  isRequester: boolean;
}

export interface RequestTransition {
  action: RequestAction;
  from: readonly RequestStatus[];
  to: RequestStatus;
  requires: keyof RequestCaller;
}

/** A change that names no action gets the first row that fits: a board member withdraws their own request. */
export const REQUEST_TRANSITIONS: readonly RequestTransition[] = [
  { action: 'start', from: ['submitted'], to: 'in_progress', requires: 'isBoard' },
  { action: 'withdraw', from: ['submitted'], to: 'closed', requires: 'isCreator' },
  { action: 'close_duplicate', from: OPEN_REQUEST_STATUSES, to: 'closed', requires: 'isBoard' },
  { action: 'decline', from: OPEN_REQUEST_STATUSES, to: 'closed', requires: 'isBoard' },
  { action: 'resolve', from: ['in_progress'], to: 'resolved', requires: 'isBoard' },
  { action: 'confirm', from: ['resolved'], to: 'closed', requires: 'isRequester' },
  { action: 'reopen', from: ['resolved'], to: 'in_progress', requires: 'isRequester' },
  { action: 'undo_resolve', from: ['resolved'], to: 'in_progress', requires: 'isBoard' },
  { action: 'undo_close', from: ['closed'], to: 'submitted', requires: 'isBoard' },
];

export function isRequestTransitionPermitted(
  transition: RequestTransition,
  status: RequestStatus,
  caller: RequestCaller,
): boolean {
  return transition.from.includes(status) && caller[transition.requires];
}

/** Returns the instant at which a request resolved at `resolvedAt` can no longer be reopened. */
export function getRequestClosingTime(resolvedAt: Instant): Instant {
  return addSecondsToInstant(resolvedAt, REQUEST_REOPEN_DAYS * secondsInDay);
}
