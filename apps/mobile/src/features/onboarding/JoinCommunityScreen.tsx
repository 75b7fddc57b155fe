import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { InviteCodeForm, type AcceptedInvite } from './InviteCodeForm';
import { UnitPicker } from './UnitPicker';

function JoinSteps({ linkedCode }: { linkedCode: string | undefined }): ReactNode {
  const [invite, setInvite] = useState<AcceptedInvite>();
  if (invite === undefined) {
    return <InviteCodeForm linkedCode={linkedCode} onAccept={setInvite} />;
  }
  return <UnitPicker invite={invite} />;
}

/** The `key` starts over when another invitation link is opened. */
export function JoinCommunityScreen({ route }: ScreenProps<'JoinCommunity'>): ReactNode {
  const linkedCode = route.params?.inviteCode;
  return <JoinSteps key={linkedCode} linkedCode={linkedCode} />;
}
