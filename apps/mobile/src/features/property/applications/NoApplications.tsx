import { canManageCommunity, type ApplicationFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';

const BOARD_MESSAGE = 'Owners ask here before they change the outside of their home.';

export function NoApplications({
  filter,
  unitId,
}: {
  filter?: ApplicationFilter;
  unitId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const wording = canManageCommunity(useMembership())
    ? { message: BOARD_MESSAGE, label: 'Enter one from paper' }
    : {
        message: 'Planning a fence, a deck or new paint? Ask the board before you start.',
        label: 'Apply for a change',
      };
  return (
    <EmptyState
      icon={PencilRuler}
      title={filter === undefined ? 'No applications yet.' : `No ${filter} applications.`}
      message={wording.message}
      action={{
        label: wording.label,
        icon: Plus,
        onPress: () => navigation.navigate('ApplicationEditor', { unitId }),
      }}
    />
  );
}
