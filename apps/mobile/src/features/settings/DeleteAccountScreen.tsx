import { endpoints, FORMER_MEMBER_NAME, isBoardMember } from '@hoa/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import FileText from 'lucide-react-native/icons/file-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { IconRows } from '../../components/IconRows';
import { useUnsentData } from '../../outbox/use-unsent-data';
import { useAccount, useSessionManager } from '../../session/contexts';
import { Footnote, Section, TitleBlock } from '../../ui';

const emptyFormSchema = v.object({});

const DELETED_DATA = [
  { icon: UserRoundX, title: 'Your sign-in and access', subtitle: 'In every community, on every device' },
  { icon: BellOff, title: 'Autopay, RSVPs and e-mails', subtitle: "You'll need to pay dues another way" },
];

const RETAINED_DATA = [
  { icon: Wallet, title: "Your home's balance", subtitle: 'And your details on the owner list' },
  {
    icon: FileText,
    title: 'Payments, notices and requests',
    subtitle: `You appear as “${FORMER_MEMBER_NAME}”`,
  },
];

export function DeleteAccountScreen(): ReactNode {
  const { user, memberships } = useAccount();
  const { signOut } = useSessionManager();
  const { discardUnsentData } = useUnsentData();
  const deleteAccount = useEndpointCall(endpoints.deleteAccount);
  const form = useSubmitForm({
    schema: emptyFormSchema,
    getConfirmation: () => ({
      title: `Delete ${user.email}?`,
      message: `This can't be undone. Your balance, ledger entries and notices stay, with you shown as “${FORMER_MEMBER_NAME}”.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    }),
    async onSubmit() {
      await deleteAccount({});
      discardUnsentData();
      await signOut('account_deleted');
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Delete my account"
      submitVariant="destructive"
      offlineReason="Connect to the internet to delete your account."
    >
      <TitleBlock title="This can't be undone" subtitle={user.email} />
      <Section title="What ends">
        <IconRows rows={DELETED_DATA} tone="danger" />
      </Section>
      <Section title="What stays">
        <IconRows rows={RETAINED_DATA} tone="neutral" />
      </Section>
      {memberships.some(isBoardMember) && (
        <Footnote>
          If you are the last board member, promote someone first. If you are the only member, the community
          is archived: its billing and invite code stop.
        </Footnote>
      )}
    </FormScreen>
  );
}
