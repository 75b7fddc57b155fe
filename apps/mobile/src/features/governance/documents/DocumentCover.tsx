import type { CommunityDocument } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthenticatedImage } from '../../../components/files/AuthenticatedImage';
import { describeFile } from '../../../components/rows/DocumentRow';
import { Card, createThemedStyles, Icon, radii, sizes, spacing, Text, Touchable, VStack } from '../../../ui';
import { CATEGORY_ICONS } from './options';

interface DocumentCoverProps {
  document: CommunityDocument;
  onPress: () => void;
}

export function DocumentCover({ document, onPress }: DocumentCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Touchable aria-label={`Open ${document.title}`} onPress={onPress}>
        {document.contentType.startsWith('image/') ? (
          <AuthenticatedImage
            url={document.url}
            label={`Preview of ${document.title}`}
            contentFit="contain"
            style={styles.image}
          />
        ) : (
          <View style={styles.tile}>
            <Icon glyph={CATEGORY_ICONS[document.category]} color="primary" size={sizes.tile} />
          </View>
        )}
      </Touchable>
      <VStack gap="xs">
        <Text role="heading" variant="title" align="center">
          {document.title}
        </Text>
        <Text color="textMuted" align="center">
          {describeFile(document)}
        </Text>
      </VStack>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg, paddingBottom: spacing.xxl },
  tile: {
    alignSelf: 'center',
    marginTop: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.hero,
    backgroundColor: colors.primarySoft,
  },
  image: { aspectRatio: '4/3', borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
}));
