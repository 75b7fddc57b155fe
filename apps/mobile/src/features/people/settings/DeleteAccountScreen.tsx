import {
  ACCOUNT_DELETION_WARNINGS,
  BOARD_MEMBER_DELETION_WARNING,
  EMAIL_DELETION_WARNING,
  endpoints,
  FORMER_MEMBER_NAME,
  isBoardMember,
} from '@hoa/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import FileText from 'lucide-react-native/icons/file-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall } from '../../../api/hooks';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { useOutboxActions } from '../../../outbox/use-outbox';
import { useCurrentUser, useSessionManager } from '../../../session/contexts';
import { Footnote, Section, TitleBlock } from '../../../ui';

const emptyFormSchema = v.object({});

function listDeletedData(supportsOnlinePayments: boolean): IconRow[] {
  const { access, autopay } = ACCOUNT_DELETION_WARNINGS;
  return [
    { icon: UserRoundX, ...access },
    { icon: BellOff, ...(supportsOnlinePayments ? autopay : EMAIL_DELETION_WARNING) },
  ];
}

const RETAINED_DATA = [
  { icon: Wallet, ...ACCOUNT_DELETION_WARNINGS.balance },
  { icon: FileText, ...ACCOUNT_DELETION_WARNINGS.records },
  { icon: ScrollText, ...ACCOUNT_DELETION_WARNINGS.activity },
];

export function DeleteAccountScreen(): ReactNode {
  const { user, memberships, supportsOnlinePayments } = useCurrentUser();
  const { signOut } = useSessionManager();
  const { discardAllItems } = useOutboxActions();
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
      discardAllItems();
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
        <IconRows rows={listDeletedData(supportsOnlinePayments)} tone="danger" />
      </Section>
      <Section title="What stays">
        <IconRows rows={RETAINED_DATA} tone="neutral" />
      </Section>
      {memberships.some(isBoardMember) && <Footnote>{BOARD_MEMBER_DELETION_WARNING}</Footnote>}
    </FormScreen>
  );
}
