import { getShareWarning, type ShareSummary } from '@hoa/contract';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Banner, type Action } from '../../ui';

/** A number pad has no % or /. Android has no such keyboard type, and shows its usual one. */
export const SHARE_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
} satisfies TextInputProps;

/** Renders nothing unless `shares` miss 100%, or a unit lacks one. */
export function ShareWarning({ shares, action }: { shares: ShareSummary; action?: Action }): ReactNode {
  const warning = getShareWarning(shares);
  return warning && <Banner tone="warning" action={action} {...warning} />;
}
