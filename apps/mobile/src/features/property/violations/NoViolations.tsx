import type { ViolationFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { EmptyState, type IconGlyph } from '../../../ui';

const CONTENT_BY_FILTER: Record<ViolationFilter, { icon: IconGlyph; title: string; message: string }> = {
  awaiting_action: {
    icon: CircleCheck,
    title: 'No violations need action.',
    message: 'Drafts, missed deadlines and letters to mail will show up here.',
  },
  noticed: {
    icon: Send,
    title: 'No notices are out.',
    message: 'Once you issue a notice, the violation stays here until it is fixed.',
  },
  draft: { icon: Pencil, title: 'No drafts.', message: 'Log what you see now and issue the notice later.' },
  done: {
    icon: Archive,
    title: 'Nothing is finished yet.',
    message: 'Fixed and closed violations stay on record here.',
  },
};

export function NoViolations({ filter }: { filter: ViolationFilter }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...CONTENT_BY_FILTER[filter]}
      action={{ label: 'Log a violation', icon: Plus, onPress: () => navigation.navigate('ViolationEditor') }}
    />
  );
}
