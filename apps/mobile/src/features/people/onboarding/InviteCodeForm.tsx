import { endpoints, INVITE_CODE_LENGTH, normalizeInviteCode, parseAppLink, type Invite } from '@hoa/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall } from '../../../api/hooks';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { CodeField } from '../../../components/forms/CodeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { Footnote } from '../../../ui';

export type AcceptedInvite = Invite & { inviteCode: string };

/** `text` is a typed code, or a pasted invitation that contains its link. */
function parseInviteCode(text: string): string {
  const link = parseAppLink(text);
  return normalizeInviteCode(link?.type === 'join' ? link.inviteCode : text);
}

const formSchema = v.object({
  inviteCode: v.pipe(
    v.string(),
    v.transform(parseInviteCode),
    v.length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`),
  ),
});

interface InviteCodeFormProps {
  /** The code of an opened invitation link, which is submitted at once. */
  linkedCode: string | undefined;
  onAccept: (invite: AcceptedInvite) => void;
}

export function InviteCodeForm({ linkedCode, onAccept }: InviteCodeFormProps): ReactNode {
  const getInvite = useEndpointCall(endpoints.getInvite);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { inviteCode: linkedCode ?? '' },
    async onSubmit({ inviteCode }) {
      onAccept({ ...(await getInvite({ inviteCode })), inviteCode });
    },
  });
  const submitForm = useEffectEvent(form.submit);
  useEffect(() => {
    if (linkedCode !== undefined) {
      submitForm();
    }
  }, [linkedCode]);

  return (
    <FormScreen form={form} submitLabel="Continue" offlineReason="Connect to the internet to join.">
      <StatusHeader
        icon={KeyRound}
        title="Enter your invite code"
        message="It's in your invitation, or any board member can give it to you."
      />
      <CodeField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters and numbers. Spaces don't matter.`}
        autoComplete="off"
        autoFocus={linkedCode === undefined}
        onSubmitEditing={form.submit}
      />
      <Footnote icon={QrCode}>Have a QR code? Scan it with your camera app.</Footnote>
    </FormScreen>
  );
}
