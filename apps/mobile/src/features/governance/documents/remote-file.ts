import { FILE_EXTENSIONS, type CommunityDocument } from '@hoa/contract';
import type { RemoteFile } from '../../../components/files/use-remote-file';

export function toRemoteFile({ url, title, contentType }: CommunityDocument): RemoteFile {
  return { url, title, extension: FILE_EXTENSIONS[contentType], isImmutable: true };
}
