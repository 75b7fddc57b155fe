import { buildHttpRequest, type Endpoint, type PathParameters, type StoredPhoto } from '@hoa/contract';

export function buildPhoto<Target extends Endpoint>(
  downloadEndpoint: Target,
  parameters: PathParameters<Target> & { photoId: string },
): StoredPhoto {
  return {
    id: parameters.photoId,
    url: buildHttpRequest(downloadEndpoint, parameters).path,
    thumbnailUrl: buildHttpRequest(downloadEndpoint, { ...parameters, size: 'thumbnail' }).path,
  };
}
