import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, HStack, ProgressBar, spacing, Text } from '../../ui';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  progressText: string;
  children: ReactNode;
}

export function ProgressCard({ title, fraction, progressText, children }: ProgressCardProps): ReactNode {
  return (
    <Card>
      <HStack canWrap justify="space-between" style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {progressText}
        </Text>
      </HStack>
      <ProgressBar fraction={fraction} label={progressText} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { columnGap: spacing.md } });
