import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { Banner, type ButtonProps } from '../../../ui';
import type { PreviewRequest } from './use-roster-draft';

export function StepFooter({
  request,
  isLoading,
  ...buttonProps
}: ButtonProps & { request: PreviewRequest }): ReactNode {
  return (
    <>
      {request.status === 'failed' && <Banner tone="danger" title={request.message} />}
      <OnlineButton
        {...buttonProps}
        offlineReason="Connect to the internet to import."
        isLoading={isLoading === true || request.status === 'loading'}
      />
    </>
  );
}
