import { secondsInDay } from 'date-fns/constants';
import { addSecondsToInstant, type Instant } from './calendar-dates';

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

export const OPEN_REQUEST_STATUSES: readonly RequestStatus[] = ['submitted', 'in_progress'];

export const REQUEST_FILTERS = ['open', 'resolved', 'closed'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

/** A filter's count stops here, so that a page costs the same however long the history is. */
export const MAX_REQUEST_FILTER_COUNT = 1000;

export const REQUEST_REOPEN_DAYS = 14;

/** The causes of a status change. `expire` is the automatic closing. */
export const REQUEST_EVENTS = [
  'submit',
  'start',
  'resolve',
  'reopen',
  'confirm',
  'withdraw',
  'close_duplicate',
  'expire',
] as const;
export type RequestEvent = (typeof REQUEST_EVENTS)[number];

export const REQUEST_EVENT_LABELS: Record<RequestEvent, string> = {
  submit: 'Submitted',
  start: 'In progress',
  resolve: 'Resolved',
  reopen: 'Reopened',
  confirm: 'Closed',
  withdraw: 'Withdrawn',
  close_duplicate: 'Closed as a duplicate',
  expire: 'Closed automatically',
};

export interface RequestTransition {
  event: RequestEvent;
  from: RequestStatus;
  to: RequestStatus;
  actor: 'board' | 'creator';
}

/** When two rows match a caller, the first applies: a board member withdraws their own request. */
const REQUEST_TRANSITIONS: readonly RequestTransition[] = [
  { event: 'start', from: 'submitted', to: 'in_progress', actor: 'board' },
  { event: 'withdraw', from: 'submitted', to: 'closed', actor: 'creator' },
  { event: 'close_duplicate', from: 'submitted', to: 'closed', actor: 'board' },
  { event: 'resolve', from: 'in_progress', to: 'resolved', actor: 'board' },
  { event: 'close_duplicate', from: 'in_progress', to: 'closed', actor: 'board' },
  { event: 'confirm', from: 'resolved', to: 'closed', actor: 'creator' },
  { event: 'reopen', from: 'resolved', to: 'in_progress', actor: 'creator' },
];

/** Returns the transition by which `caller` may move a request between the two statuses, if there is one. */
export function findRequestTransition(
  from: RequestStatus,
  to: RequestStatus,
  caller: { isBoard: boolean; isCreator: boolean },
): RequestTransition | undefined {
  return REQUEST_TRANSITIONS.find(
    (transition) =>
      transition.from === from &&
      transition.to === to &&
      (transition.actor === 'board' ? caller.isBoard : caller.isCreator),
  );
}

/** Returns the instant at which a request resolved at `resolvedAt` can no longer be reopened. */
export function getRequestClosingTime(resolvedAt: Instant): Instant {
  return addSecondsToInstant(resolvedAt, REQUEST_REOPEN_DAYS * secondsInDay);
}
