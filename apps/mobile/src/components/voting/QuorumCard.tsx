import { formatCount, formatNumber, formatPresence, formatQuorumHeadline, type Quorum } from '@hoa/contract';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { HeroCard, HStack, Text, TotalText, useColors, useIsLargeText, VStack } from '../../ui';

const RING_SIZE = 92;
const RING_WIDTH = 9;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** The longest figure that fits inside the ring in the title's size. */
const MAX_LARGE_FIGURE_LENGTH = 4;

const RING_ANIMATION_MS = 600;
const CIRCLE_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function getProgress(quorum: Quorum): { figure: string; target: string; fraction: number } {
  const { presentCount, requiredCount, presentPercent, quorumPercent } = quorum;
  if (requiredCount === null) {
    const targetPercent = quorumPercent || 100;
    return {
      figure: `${presentPercent}%`,
      target: `${targetPercent}%`,
      fraction: presentPercent / targetPercent,
    };
  }
  const targetCount = quorum.hasQuorum ? quorum.eligibleCount : requiredCount;
  const fraction = presentCount / (requiredCount || targetCount || 1);
  return { figure: formatNumber(presentCount), target: formatNumber(targetCount), fraction };
}

/** Grows to `fraction` of the ring. `withTiming` skips the animation when the system reduces motion. */
function ProgressArc({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const gapLength = useSharedValue(RING_LENGTH);
  useEffect(() => {
    gapLength.set(withTiming((1 - fraction) * RING_LENGTH, { duration: RING_ANIMATION_MS }));
  }, [gapLength, fraction]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: gapLength.get() }));
  return (
    <AnimatedCircle
      {...CIRCLE_PROPS}
      stroke={colors.accent}
      strokeLinecap="round"
      strokeDasharray={[RING_LENGTH, RING_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

function QuorumRing({ quorum }: { quorum: Quorum }): ReactNode {
  const colors = useColors();
  const { figure, target, fraction } = getProgress(quorum);
  return (
    <View accessible role="img" aria-label={`${figure} of ${target}`} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.onHeroMuted} strokeOpacity={0.25} />
        {fraction > 0 && <ProgressArc fraction={Math.min(fraction, 1)} />}
      </Svg>
      <TotalText
        variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'title'}
        color="onHero"
        maxFontSizeMultiplier={1}
      >
        {figure}
      </TotalText>
      <Text variant="tab" color="onHeroMuted" maxFontSizeMultiplier={1}>
        of {target}
      </Text>
    </View>
  );
}

export function QuorumCard({ quorum }: { quorum: Quorum }): ReactNode {
  const Stack = useIsLargeText() ? VStack : HStack;
  const { pendingProxyCount } = quorum;
  return (
    <HeroCard hasMotif={false}>
      <Stack gap="lg">
        <QuorumRing quorum={quorum} />
        <VStack gap="xs" style={styles.text}>
          <Text role="heading" aria-live="polite" variant="title" color="onHero">
            {formatQuorumHeadline(quorum)}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {formatPresence(quorum, 'here') || 'No home counts yet'}
            {pendingProxyCount > 0 &&
              `\n${formatCount(pendingProxyCount, 'proxy', 'proxies')} still to check in`}
          </Text>
        </VStack>
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { flexShrink: 1 },
});
