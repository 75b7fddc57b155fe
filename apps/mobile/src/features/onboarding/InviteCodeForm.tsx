import { endpoints, INVITE_CODE_LENGTH, normalizeInviteCode, type Invite } from '@hoa/contract';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall } from '../../api/hooks';
import { CodeField } from '../../components/forms/CodeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { Footnote, TitleBlock } from '../../ui';

export type AcceptedInvite = Invite & { inviteCode: string };

const formSchema = v.object({
  inviteCode: v.pipe(
    v.string(),
    v.transform(normalizeInviteCode),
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
    <FormScreen form={form} submitLabel="Continue">
      <TitleBlock
        title="Enter your invite code"
        subtitle="It's in your invitation, or any board member can give it to you."
      />
      <CodeField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        autoComplete="off"
        autoFocus={linkedCode === undefined}
        onSubmitEditing={form.submit}
      />
      <Footnote icon={QrCode}>Have a QR code? Scan it with your camera app.</Footnote>
    </FormScreen>
  );
}
