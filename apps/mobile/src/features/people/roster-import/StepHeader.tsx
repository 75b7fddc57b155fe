import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import {
  HStack,
  ProgressBar,
  sizes,
  spacing,
  Text,
  TextButton,
  TitleBlock,
  VStack,
  type Action,
} from '../../../ui';

const STEP_COUNT = 3;

interface StepHeaderProps {
  stepNumber: number;
  title: string;
  subtitle: string;
  backAction?: Action;
}

export function StepHeader({ stepNumber, title, subtitle, backAction }: StepHeaderProps): ReactNode {
  useAndroidBack(backAction?.onPress);
  // The steps share one screen, so a screen reader does not announce the change by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <VStack gap="lg">
      <View style={styles.progress}>
        <HStack justify="space-between" canWrap style={styles.labels}>
          <Text variant="caption" weight="medium" color="textMuted">
            Step {stepNumber} of {STEP_COUNT}
          </Text>
          {backAction && <TextButton {...backAction} />}
        </HStack>
        <ProgressBar fraction={stepNumber / STEP_COUNT} label="Import steps" />
      </View>
      <TitleBlock title={title} subtitle={subtitle} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xs },
  labels: { minHeight: sizes.touchTarget, alignContent: 'center', columnGap: spacing.lg },
});
