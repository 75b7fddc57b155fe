import type { ReactNode } from 'react';
import { useAccount } from '../../../session/contexts';
import { Banner } from '../../../ui';

export function DeclinedJoins(): ReactNode {
  return useAccount().declinedJoins.map(({ communityId, communityName }) => (
    <Banner
      key={communityId}
      tone="warning"
      title={`${communityName} didn't approve your request.`}
      message="If that is your home, talk to a board member, then ask again with the invite code."
    />
  ));
}
