import { formatShare, getShareWarning, type ShareSummary } from '@hoa/contract';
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

/** Returns the initial text of a share's input. It is rounded, so a share is saved only when its text was edited. */
export function getShareText(share: string | null): string {
  return share === null ? '' : formatShare(share);
}

/** Says that `text` is read as `share`, unless that is obvious. */
export function describeShareReading(text: string, share: string | null): string | undefined {
  const isObvious = share === null || formatShare(share).replace('%', '') === text.replace('%', '').trim();
  return isObvious ? undefined : `That is ${formatShare(share)}`;
}

/** Renders nothing unless `shares` miss 100%, or a unit lacks one. */
export function ShareWarning({ shares, action }: { shares: ShareSummary; action?: Action }): ReactNode {
  const warning = getShareWarning(shares);
  return warning && <Banner tone="warning" action={action} {...warning} />;
}
