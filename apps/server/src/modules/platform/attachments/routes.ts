import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createAttachment } from './service';

export const attachmentRoutes: Route[] = [
  defineRoute(endpoints.createAttachment, (context, { member, input, file }) =>
    createAttachment(context, member, input, file),
  ),
];
