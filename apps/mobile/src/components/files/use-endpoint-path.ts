import { buildHttpRequest, type Endpoint } from '@hoa/contract';
import type { HookInput } from '../../api/hooks';
import { useMembership } from '../../session/contexts';

/** Returns the path of a download in the selected community, for the `url` of a `RemoteFile`. */
export function useEndpointPath<Target extends Endpoint>(endpoint: Target, input: HookInput<Target>): string {
  const { communityId } = useMembership();
  return buildHttpRequest(endpoint, { communityId, ...input }).path;
}
