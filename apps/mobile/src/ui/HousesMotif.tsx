import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export function HousesMotif({ width, color }: { width: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width / 2}
        viewBox="0 0 200 100"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.4}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path d="M2 96h196M14 96V60l26-22 26 22v36M33 96V74h14v22M74 96V42l34-30 34 30v54M99 96V70h18v26M86 48h12v12H86zM118 48h12v12h-12zM126 27V14h9v21M172 96V62M172 78l8-7" />
        <Circle cx={172} cy={56} r={20} />
        <Circle cx={40} cy={59} r={4} />
      </Svg>
    </View>
  );
}
