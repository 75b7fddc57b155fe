import { isBoardMember } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { EmptyState } from '../../ui';

/** For a member who is a resident of no unit: a board member who has not linked one, or has sold theirs. */
export function NoUnitState(): ReactNode {
  const navigation = useNavigation();
  if (isBoardMember(useMembership())) {
    return (
      <EmptyState
        icon={House}
        title="Which home is yours?"
        message="Link your unit to see your balance and keep up with your dues."
        action={{ label: 'Link my unit', onPress: () => navigation.navigate('LinkUnit') }}
      />
    );
  }
  return (
    <EmptyState
      icon={House}
      title="No home is linked to your account."
      message="If you own a home here, join it with the invite code."
      action={{ label: 'Enter an invite code', onPress: () => navigation.navigate('JoinCommunity') }}
    />
  );
}
