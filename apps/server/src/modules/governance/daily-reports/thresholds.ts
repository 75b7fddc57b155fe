export const NEW_REQUEST_AGE_SECONDS = 24 * 60 * 60;
/** A request is listed once it has been open for more calendar days than this. */
export const OLD_REQUEST_AGE_DAYS = 7;
export const CURE_LEAD_DAYS = 3;
/** Applies to an account's oldest charge. The item's amount is everything overdue, as on the dashboard. */
export const MIN_DAYS_OVERDUE = 31;
export const EVENT_LEAD_DAYS = 7;
