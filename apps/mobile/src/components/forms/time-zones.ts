/** Hermes cannot list time zones, and the app bills in US dollars, so it offers those of the United States. */
export const TIME_ZONE_NAMES = new Map([
  ['America/New_York', 'Eastern Time'],
  ['America/Chicago', 'Central Time'],
  ['America/Denver', 'Mountain Time'],
  ['America/Phoenix', 'Arizona Time'],
  ['America/Los_Angeles', 'Pacific Time'],
  ['America/Anchorage', 'Alaska Time'],
  ['Pacific/Honolulu', 'Hawaii Time'],
  ['America/Puerto_Rico', 'Puerto Rico Time'],
  ['Pacific/Guam', 'Guam Time'],
]);

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Names any other zone after its city: `America/Mexico_City` is `Mexico City Time`. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return TIME_ZONE_NAMES.get(timeZone) ?? `${city} Time`;
}
