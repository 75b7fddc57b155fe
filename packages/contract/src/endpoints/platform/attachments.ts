import * as v from 'valibot';
import { PHOTO_SIZES } from '../../rules/platform/files';

export const photoSchema = v.object({ id: v.string(), url: v.string(), thumbnailUrl: v.string() });

export const photoDownloadSchema = v.object({ size: v.optional(v.picklist(PHOTO_SIZES), 'full') });
