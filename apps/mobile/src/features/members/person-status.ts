import { formatInstant, type Person } from '@hoa/contract';

export function describeAppStatus({ member, invitedAt, isInvitable }: Person, timeZone: string): string {
  if (member !== null) {
    return 'On the app';
  }
  return isInvitable && invitedAt !== null
    ? `Invited ${formatInstant(invitedAt, timeZone, 'short')}`
    : 'Not on the app';
}
