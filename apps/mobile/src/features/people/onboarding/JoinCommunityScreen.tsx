import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { InviteCodeForm, type AcceptedInvite } from './InviteCodeForm';
import { UnitPicker } from './UnitPicker';

export function JoinCommunityScreen({ route }: ScreenProps<'JoinCommunity'>): ReactNode {
  const [invite, setInvite] = useState<AcceptedInvite>();
  if (invite === undefined) {
    return <InviteCodeForm linkedCode={route.params?.inviteCode} onAccept={setInvite} />;
  }
  return <UnitPicker invite={invite} />;
}
