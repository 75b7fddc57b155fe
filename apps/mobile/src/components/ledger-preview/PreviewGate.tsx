import type { ReactNode } from 'react';
import { Banner } from '../../ui';
import type { LedgerPreviewState } from './use-ledger-preview';

interface PreviewGateProps<Preview> {
  state: LedgerPreviewState<Preview>;
  skeleton: ReactNode;
  children: (preview: Preview) => ReactNode;
}

/** Renders `children` once `state` has a preview, and otherwise its skeleton or failure. */
export function PreviewGate<Preview>({ state, skeleton, children }: PreviewGateProps<Preview>): ReactNode {
  if (state.status === 'unavailable') {
    return null;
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
