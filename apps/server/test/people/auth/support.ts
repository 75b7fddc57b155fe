import { createApiClient } from '../../../dev/api-client';

export const EMAIL = 'dana@example.com';

export function createSessionClient(server, session) {
  return createApiClient(server.transport, session);
}
