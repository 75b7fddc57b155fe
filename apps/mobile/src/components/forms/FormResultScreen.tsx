import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../services';
import {
  Button,
  createThemedStyles,
  Icon,
  radii,
  ScrollScreen,
  sizes,
  spacing,
  Text,
  VStack,
} from '../../ui';

interface FormResultScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** Replaces a modal form that has been saved. It removes Cancel, since there is nothing left to cancel. */
export function FormResultScreen({ title, message, children }: FormResultScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useServices();
  useLayoutEffect(() => navigation.setOptions({ headerLeft: () => null }), [navigation]);
  useEffect(() => {
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <ScrollScreen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <VStack gap="sm" align="center" style={styles.summary}>
        <View style={styles.ring}>
          <View style={styles.circle}>
            <Icon glyph={Check} color="onPrimary" size={sizes.tile} />
          </View>
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </VStack>
      {children}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  circle: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.primary },
}));
