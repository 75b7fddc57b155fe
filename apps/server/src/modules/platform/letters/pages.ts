import { randomUUID } from 'node:crypto';
import {
  addSecondsToInstant,
  idField,
  LETTER_POLICIES,
  letterResponseRequestSchema,
  photoDownloadSchema,
  type PhotoSize,
} from '@hoa/contract';
import * as v from 'valibot';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { HttpError, NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import type { Route } from '../../../http/route';
import { parseRequest } from '../../../http/validation';
import { definePage, type PageResponse } from '../../../pages/page';
import type { PageView } from '../../../pages/templates';
import { openAttachment } from '../attachments';
import { createLinkUrl, getLinkUrlPattern, respondToLink, type Link } from '../links';
import { recordAcknowledgment } from './acknowledgments';
import { openLetterPdf, openLetterPhoto } from './detail';
import {
  LETTER_ACTIONS,
  renderLetterPage,
  type FormState,
  type LetterAction,
  type ViolationView,
} from './letter-page';
import { getLetterRecord, lockLetters, type LetterRecord } from './queries';
import { listLetterResponses, recordResponse, type ResponseAuthor } from './responses';

type LetterActionHandler = (
  transaction: Transaction,
  context: Context,
  actor: ResponseAuthor,
  letter: LetterRecord,
) => Promise<unknown>;

/** The `violations` module, which is in a higher layer, supplies these. */
export interface ViolationLinkHandlers {
  getOwnerView: (database: Database, actor: Actor, letter: LetterRecord) => Promise<ViolationView>;
  requestHearing: LetterActionHandler;
  reportFix: LetterActionHandler;
}

type PageRenderer = (
  database: Database,
  link: Link,
  letter: LetterRecord,
  formState: FormState,
) => Promise<PageView>;

const URL_PATTERN = getLinkUrlPattern('letter');
/** Whoever holds a link must not be able to flood the board's mailboxes. */
const MAX_DAILY_RESPONSE_COUNT = 20;
const RESPONSE_WINDOW_SECONDS = 24 * 60 * 60;

const token = v.string();

function respondToLetterLink(
  context: Context,
  input: { token: string },
  respond: (link: Link, letter: LetterRecord) => Promise<PageResponse>,
): Promise<PageResponse> {
  return respondToLink(context, 'letter', input.token, async (link) => {
    if (link.recordId === undefined) {
      throw new NotFoundError();
    }
    return respond(link, await getLetterRecord(context.database, link.actor, link.recordId));
  });
}

/** Redirects to the letter afterwards, so that reloading the page repeats nothing. */
async function runAction(
  context: Context,
  link: Link,
  letter: LetterRecord,
  action: { name: LetterAction; handler: LetterActionHandler },
): Promise<PageResponse> {
  const actor = { ...link.actor, communityName: link.communityName, isByLink: true };
  await context.database
    .transaction()
    .execute((transaction) => action.handler(transaction, context, actor, letter));
  return { redirectUrl: `${link.path}?done=${action.name}` };
}

/** Serves a button of the letter's page. */
function defineLetterAction(name: LetterAction, handler: LetterActionHandler): Route {
  return definePage(
    { method: 'POST', url: `${URL_PATTERN}/${name}`, request: v.object({ token }) },
    (context, { input }) =>
      respondToLetterLink(context, input, (link, letter) =>
        runAction(context, link, letter, { name, handler }),
      ),
  );
}

/** A form has no client-generated id, so a repeat of the latest response is taken for a second submission. */
function createResponseHandler(text: string): LetterActionHandler {
  return async (transaction, { jobQueue }, actor, letter) => {
    await lockLetters(transaction, actor, [letter.id]);
    const responses = await listLetterResponses(transaction, actor.communityId, { letterId: letter.id });
    const windowStart = addSecondsToInstant(actor.now, -RESPONSE_WINDOW_SECONDS);
    const recentResponses = responses.filter(({ createdAt }) => createdAt > windowStart);
    if (recentResponses.at(-1)?.text === text) {
      return;
    }
    if (recentResponses.length >= MAX_DAILY_RESPONSE_COUNT) {
      throw new HttpError(
        429,
        'rate_limited',
        "That's as many responses as one day allows. Send this tomorrow.",
      );
    }
    await recordResponse(transaction, jobQueue, actor, letter, { id: randomUUID(), text });
  };
}

/** A refusal shows the page again, with `typedText` still in its field. */
async function submitResponse(
  context: Context,
  link: Link,
  letter: LetterRecord,
  { typedText, renderPage }: { typedText: string; renderPage: PageRenderer },
): Promise<PageResponse> {
  try {
    // A browser sends each line break as CR LF.
    const { text } = parseRequest(letterResponseRequestSchema, { text: typedText.replaceAll('\r\n', '\n') });
    return await runAction(context, link, letter, { name: 'response', handler: createResponseHandler(text) });
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const refusedResponse = { text: typedText, errorMessage: error.message };
    const page = await renderPage(context.database, link, letter, { refusedResponse });
    return { ...page, statusCode: error.statusCode };
  }
}

function defineFilePage(
  subpath: string,
  openFile: (
    context: Context,
    letter: LetterRecord,
    input: { fileId: string; size: PhotoSize },
  ) => Promise<FileResponse>,
): Route {
  const request = v.object({ token, fileId: idField, ...photoDownloadSchema.entries });
  return definePage(
    { method: 'GET', url: `${URL_PATTERN}/${subpath}/:fileId`, request },
    (context, { input }) =>
      respondToLetterLink(context, input, async (_link, letter) => ({
        file: await openFile(context, letter, input),
      })),
  );
}

export function createLetterPages(violationHandlers: ViolationLinkHandlers): Route[] {
  const renderPage: PageRenderer = async (database, link, letter, formState) => {
    const violation =
      LETTER_POLICIES[letter.kind].isAboutViolation &&
      (await violationHandlers.getOwnerView(database, link.actor, letter));
    return renderLetterPage(database, link, letter, { ...formState, violation });
  };
  return [
    definePage(
      {
        method: 'GET',
        url: URL_PATTERN,
        request: v.object({ token, done: v.optional(v.picklist(LETTER_ACTIONS)) }),
      },
      (context, { input }) =>
        respondToLetterLink(context, input, (link, letter) =>
          renderPage(context.database, link, letter, { completedAction: input.done }),
        ),
    ),
    definePage(
      { method: 'GET', url: `${URL_PATTERN}/pdf`, request: v.object({ token }) },
      (context, { input }) =>
        respondToLetterLink(context, input, async (link, letter) => ({
          file: await openLetterPdf(context, link.actor, letter),
        })),
    ),
    definePage(
      { method: 'GET', url: `${URL_PATTERN}/pay`, request: v.object({ token }) },
      (context, { input }) =>
        respondToLetterLink(context, input, async ({ ownershipId }) => ({
          redirectUrl: await createLinkUrl(context.database, context, { purpose: 'pay', ownershipId }),
        })),
    ),
    defineFilePage('photos', (context, letter, { fileId, size }) =>
      openLetterPhoto(context, letter, fileId, size),
    ),
    defineFilePage('attachments', (context, { id }, { fileId }) =>
      openAttachment(context, { column: 'letterId', id }, fileId),
    ),
    definePage(
      {
        method: 'POST',
        url: `${URL_PATTERN}/response`,
        request: v.object({ token, text: v.optional(v.string(), '') }),
      },
      (context, { input }) =>
        respondToLetterLink(context, input, (link, letter) =>
          submitResponse(context, link, letter, { typedText: input.text, renderPage }),
        ),
    ),
    defineLetterAction('acknowledgment', (transaction, _context, actor, letter) =>
      recordAcknowledgment(transaction, actor, letter),
    ),
    defineLetterAction('hearing-request', violationHandlers.requestHearing),
    defineLetterAction('fix-report', violationHandlers.reportFix),
  ];
}
