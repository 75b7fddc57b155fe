import { FORMER_MEMBER_NAME } from '../text';

// Pages on the server's origin. The stores' listings link to both.
export const PRIVACY_POLICY_PATH = '/privacy';
export const ACCOUNT_DELETION_PATH = '/delete-account';

/** What the app and the deletion page both say before an account is deleted. */
export const ACCOUNT_DELETION_WARNINGS = {
  access: { title: 'Your sign-in and access', subtitle: 'In every community, on every device' },
  autopay: { title: 'Autopay, RSVPs and e-mails', subtitle: "You'll need to pay dues another way" },
  balance: { title: "Your home's balance", subtitle: 'And your details on the owner list' },
  records: { title: 'Payments, notices and requests', subtitle: `You appear as “${FORMER_MEMBER_NAME}”` },
  activity: { title: "The board's activity log", subtitle: 'With your name on what you did' },
};

/** Replaces the `autopay` warning on a server that takes no online payments. */
export const EMAIL_DELETION_WARNING = {
  title: 'RSVPs and e-mails',
  subtitle: 'Bills no longer reach you by e-mail',
};

export const BOARD_MEMBER_DELETION_WARNING =
  'If you are the last board member, promote someone first. If you are the only member, the community is archived: its billing and invite code stop.';

/** The start of a list of what a member loses, as in "Your access, autopay and e-mails end". */
export function describeMemberServices({
  acceptsOnlinePayments,
}: {
  acceptsOnlinePayments: boolean;
}): string {
  return acceptsOnlinePayments ? 'access, autopay' : 'access';
}
