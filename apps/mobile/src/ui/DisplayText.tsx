import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TotalText } from './Motion';
import type { TextProps } from './Text';

/** The screen width that one character of the `display` variant needs, margins included. */
const WIDTH_PER_CHARACTER = 34;

/** A headline figure, set one size smaller when it would not fit on one line. */
export function DisplayText({
  children,
  ...props
}: Pick<TextProps, 'color' | 'align'> & { children: string }): ReactNode {
  const { width } = useWindowDimensions();
  const isFitting = children.length * WIDTH_PER_CHARACTER <= width;
  return (
    <TotalText
      variant={isFitting ? 'display' : 'largeTitle'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    >
      {children}
    </TotalText>
  );
}
