import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as v from 'valibot';
import type { Context } from '../context';
import { reportError } from '../http/error-handler';
import { sendFile, type FileResponse } from '../http/file-transfer';
import { reserveBodyMemory } from '../http/request-shares';
import type { Route } from '../http/route';
import { parseRequest } from '../http/validation';
import { renderDocument, renderMessagePage, type PageView } from './templates';

declare module 'fastify' {
  interface FastifyContextConfig {
    page?: PageDefinition;
  }
}

/** A URL that a browser opens, with no session. Mail scanners fetch links, so a GET must change nothing. */
interface PageDefinition {
  method: 'GET' | 'POST';
  url: string;
  /** Validates the form's fields, the query string and the path parameters as one object. */
  request?: v.GenericSchema;
}

export type PageResponse = PageView | { redirectUrl: string } | { file: FileResponse };

type PageInput<Page extends PageDefinition> = Page['request'] extends v.GenericSchema
  ? v.InferOutput<Page['request']>
  : undefined;

type PageHandler<Page extends PageDefinition> = (
  context: Context,
  handlerArguments: { input: PageInput<Page>; url: string; ipAddress: string },
) => PageResponse | Promise<PageResponse>;

const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy':
    "default-src 'none'; font-src 'self'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

function sendPage(reply: FastifyReply, response: PageResponse): FastifyReply {
  if ('file' in response) {
    return sendFile(reply.headers(PAGE_HEADERS), response.file);
  }
  if ('redirectUrl' in response) {
    return reply
      .headers(PAGE_HEADERS)
      .redirect(response.redirectUrl, reply.request.method === 'POST' ? 303 : 302);
  }
  return reply
    .status(response.statusCode ?? 200)
    .headers(PAGE_HEADERS)
    .type('text/html; charset=utf-8')
    .send(renderDocument(response));
}

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message } = reportError(error, request);
  void sendPage(reply, { ...renderMessagePage({ title: "That didn't work", message }), statusCode });
}

/** Like `defineRoute`, for an HTML page. An `HttpError` from `handler` becomes a page with its message. */
export function definePage<Page extends PageDefinition>(page: Page, handler: PageHandler<Page>): Route {
  return (app, context) => {
    // The plugin scope keeps the API from accepting form posts.
    void app.register(async (scope) => {
      await scope.register(formBody);
      scope.route<Record<'Body' | 'Querystring' | 'Params', Record<string, unknown>>>({
        method: page.method,
        url: page.url,
        config: { page },
        errorHandler: handlePageError,
        onRequest({ ip }, reply, done) {
          reserveBodyMemory(ip, reply);
          done();
        },
        async handler({ body, query, params, url, ip }, reply) {
          const input = page.request && parseRequest(page.request, { ...body, ...query, ...params });
          const database = context.getDatabaseShare(ip);
          return sendPage(
            reply,
            await handler({ ...context, database }, { input: input as PageInput<Page>, url, ipAddress: ip }),
          );
        },
      });
    });
  };
}
