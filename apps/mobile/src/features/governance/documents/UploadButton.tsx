import type { DocumentCategory } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../services';
import { IconButton } from '../../../ui';

export function UploadButton({ category }: { category?: DocumentCategory }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={Upload}
      label="Upload a document"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('UploadDocument', { category })}
    />
  );
}
