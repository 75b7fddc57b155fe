import type { EndpointResponse } from '@hoa/contract';
import type { HookInput } from '../../api/hooks';
import { invalidateQueries } from '../../api/invalidation';
import { useAppDispatch } from '../../api/store';
import { useServices } from '../../services';
import { useMembership, useUserSession } from '../../session/contexts';
import { uploadFile, type UploadEndpoint, type UploadSource } from './upload-file';

/** Like `useEndpointMutation`, for an upload. */
export function useEndpointUpload<Target extends UploadEndpoint>(
  endpoint: Target,
): (input: HookInput<Target>, source: UploadSource) => Promise<EndpointResponse<Target>> {
  const services = useServices();
  const session = useUserSession();
  const { communityId } = useMembership();
  const dispatch = useAppDispatch();
  return (input, source) =>
    uploadFile(services, session, endpoint, { communityId, ...input }, source).finally(() =>
      dispatch(invalidateQueries()),
    );
}
