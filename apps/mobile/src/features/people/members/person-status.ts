import { formatInstant, type Person } from '@hoa/contract';

export function describeAppStatus(
  { member, isFormerMember, invitedAt, invitationStatus }: Person,
  timeZone: string,
): string {
  if (member !== null) {
    return 'On the app';
  }
  if (isFormerMember) {
    return 'No longer on the app · Gets no e-mail';
  }
  if (invitationStatus === 'sending') {
    return 'Sending the invitation';
  }
  if (invitationStatus === 'failed') {
    return "The invitation couldn't be delivered";
  }
  return invitedAt === null ? 'Not on the app yet' : `Invited ${formatInstant(invitedAt, timeZone, 'short')}`;
}
