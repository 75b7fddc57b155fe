import { formatInstant, type Person } from '@hoa/contract';

export function describeAppStatus({ member, isFormerMember, invitedAt }: Person, timeZone: string): string {
  if (member !== null) {
    return 'On the app';
  }
  if (isFormerMember) {
    return 'No longer on the app · Gets no e-mail';
  }
  return invitedAt === null ? 'Not on the app yet' : `Invited ${formatInstant(invitedAt, timeZone, 'short')}`;
}
