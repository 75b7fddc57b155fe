import { canManageCommunity, type DocumentCategory } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';
import { CATEGORY_ICONS } from './options';

const BOARD_SUGGESTIONS: Record<DocumentCategory, string> = {
  bylaws: 'Upload your bylaws so everyone can find them.',
  minutes: 'Published minutes show up here. You can upload older ones too.',
  financial: 'Keep budgets, audits and bids here. Only the board sees them unless you choose otherwise.',
  other: 'Keep forms, maps and anything else here.',
};

export function NoDocuments({ category }: { category?: DocumentCategory }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const membership = useMembership();
  const icon = CATEGORY_ICONS[category ?? 'other'];
  const title = category === undefined ? 'No documents yet.' : 'This folder is empty.';
  if (!canManageCommunity(membership)) {
    return <EmptyState icon={icon} title={title} message="Files that your board shares will show up here." />;
  }
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={BOARD_SUGGESTIONS[category ?? 'bylaws']}
      action={{
        label: 'Upload a file',
        icon: Upload,
        isDisabled: !isOnline,
        onPress: () => navigation.navigate('UploadDocument', { category }),
      }}
    />
  );
}
