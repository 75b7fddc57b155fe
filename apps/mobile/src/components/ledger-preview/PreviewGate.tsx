import type { ReactNode } from 'react';
import { Banner } from '../../ui';
import { OfflineNote } from '../actions/OnlineButton';
import type { LedgerPreviewState } from './use-ledger-preview';

interface PreviewGateProps<Preview> {
  state: LedgerPreviewState<Preview>;
  skeleton: ReactNode;
  children: (preview: Preview) => ReactNode;
}

/** Renders `children` once `state` has a preview, and otherwise its skeleton, its failure or an offline note. */
export function PreviewGate<Preview>({ state, skeleton, children }: PreviewGateProps<Preview>): ReactNode {
  if (state.status === 'unavailable') {
    return <OfflineNote>The details show here once you’re back online.</OfflineNote>;
  }
  if (state.status === 'failed') {
    return (
      <Banner
        tone="warning"
        title={state.message}
        action={state.retry && { label: 'Retry', onPress: state.retry }}
      />
    );
  }
  return state.preview === undefined ? skeleton : children(state.preview);
}
