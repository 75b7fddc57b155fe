import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  HStack,
  Icon,
  MotionView,
  radii,
  sizes,
  spacing,
  Text,
  textVariants,
  tones,
  useColors,
  VStack,
  type IconGlyph,
  type Tone,
} from '../../ui';

const MARKER_ICON_SIZE = 14;

export interface TimelineStep {
  key: string;
  title: string;
  detail?: string;
  /** Defaults to a check mark. */
  icon?: IconGlyph;
  tone?: Tone;
  /** Draws the step as an empty circle. */
  isUpcoming?: boolean;
}

function StepMarker({ step }: { step: TimelineStep }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { icon = Check, tone = 'primary', isUpcoming } = step;
  if (isUpcoming) {
    return <View style={[styles.marker, styles.upcomingMarker]} />;
  }
  return (
    <MotionView
      effect="completion"
      style={[styles.marker, { backgroundColor: colors[tones[tone].foreground] }]}
    >
      <Icon glyph={icon} color="surface" size={MARKER_ICON_SIZE} />
    </MotionView>
  );
}

function describeStep({ title, detail, isUpcoming }: TimelineStep): string {
  return [title, isUpcoming && 'not yet', detail].filter(Boolean).join(', ');
}

/** The history of a record, oldest first. */
export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const titleHeight = textVariants.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <Card role="list" aria-label="Timeline" style={styles.card}>
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <HStack
            key={step.key}
            accessible
            role="listitem"
            aria-label={describeStep(step)}
            gap="md"
            align="stretch"
          >
            <VStack align="center">
              <VStack justify="center" style={{ minHeight: titleHeight }}>
                <StepMarker step={step} />
              </VStack>
              {hasNextStep && <View style={styles.connector} />}
            </VStack>
            <VStack flex={1} style={hasNextStep && styles.spacedText}>
              <Text weight="medium" color={step.isUpcoming ? 'textMuted' : 'text'}>
                {step.title}
              </Text>
              {step.detail !== undefined && (
                <Text variant="caption" color="textMuted">
                  {step.detail}
                </Text>
              )}
            </VStack>
          </HStack>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  marker: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  upcomingMarker: { borderWidth: sizes.selectedBorder, borderColor: colors.inputBorder },
  connector: { flex: 1, width: sizes.selectedBorder, backgroundColor: colors.border },
  spacedText: { paddingBottom: spacing.lg },
}));
