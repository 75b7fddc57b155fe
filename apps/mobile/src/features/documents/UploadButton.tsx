import type { DocumentCategory } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services';
import { Icon, sizes, Touchable } from '../../ui';

export function UploadButton({ category }: { category?: DocumentCategory }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label="Upload a document"
      disabled={!isOnline}
      onPress={() => navigation.navigate('UploadDocument', { category })}
      style={styles.button}
    >
      <Icon glyph={Upload} size={sizes.largeIcon} color={isOnline ? 'primary' : 'inputBorder'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
