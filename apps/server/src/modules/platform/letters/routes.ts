import { endpoints } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { defineRoute, type Route } from '../../../http/route';
import { updateFineDueDates, violationLinkHandlers } from '../../property/violations';
import { openAttachment } from '../attachments';
import { acknowledgeLetter, markLetterRead } from './acknowledgments';
import { addMailingAddress, getDeliveryPreferences, setDeliveryPreference } from './addressees';
import { sendLetterCopy } from './copies';
import { getLetter, openLetterPdf, openLetterPhoto } from './detail';
import { getAccessibleLetter, listLetters } from './lists';
import { createMailing, deleteMailing, getMailing, listMailings, updateMailing } from './mailings';
import { createLetterPages } from './pages';
import { downloadLettersToMail } from './printing';
import { createLetterReply, createLetterResponse } from './responses';
import { listLettersToMail, markLettersPrinted, setMailingCanceled } from './to-mail';
import { getLetterWording, updateLetterWording } from './wording';

/** Awaits a `change` that can move the day on which a letter was delivered. A fine's due date follows that day. */
async function changeDelivery<Result>(
  database: Database,
  member: Member,
  change: Promise<Result>,
): Promise<Result> {
  const result = await change;
  await updateFineDueDates(database, member);
  return result;
}

const mailingRoutes: Route[] = [
  defineRoute(endpoints.listLettersToMail, ({ database }, { member }) => listLettersToMail(database, member)),
  defineRoute(endpoints.downloadLettersToMail, (context, { member, input }) =>
    downloadLettersToMail(context, member, input),
  ),
  defineRoute(endpoints.markLettersPrinted, ({ database }, { member, input }) =>
    markLettersPrinted(database, member, input.letterIds),
  ),
  defineRoute(endpoints.setMailingCanceled, ({ database }, { member, input }) =>
    setMailingCanceled(database, member, input),
  ),
  defineRoute(endpoints.addMailingAddress, ({ database }, { member, params, input }) =>
    addMailingAddress(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.createMailing, ({ database }, { member, input }) =>
    changeDelivery(database, member, createMailing(database, member, input)),
  ),
  defineRoute(endpoints.listMailings, ({ database }, { member, input }) =>
    listMailings(database, member.communityId, input),
  ),
  defineRoute(endpoints.getMailing, ({ database }, { member, params }) =>
    getMailing(database, member.communityId, params.mailingId),
  ),
  defineRoute(endpoints.updateMailing, ({ database }, { member, params, input }) =>
    changeDelivery(database, member, updateMailing(database, member, params.mailingId, input)),
  ),
  defineRoute(endpoints.deleteMailing, ({ database }, { member, params }) =>
    changeDelivery(database, member, deleteMailing(database, member, params.mailingId)),
  ),
  defineRoute(endpoints.deleteMailingLetter, ({ database }, { member, params }) =>
    changeDelivery(database, member, deleteMailing(database, member, params.mailingId, params.letterId)),
  ),
];

const settingsRoutes: Route[] = [
  defineRoute(endpoints.getLetterWording, ({ database }, { member, input }) =>
    getLetterWording(database, member, input),
  ),
  defineRoute(endpoints.updateLetterWording, ({ database }, { member, input }) =>
    updateLetterWording(database, member, input),
  ),
  defineRoute(endpoints.getDeliveryPreferences, ({ database }, { member, params }) =>
    getDeliveryPreferences(database, member, params.unitId),
  ),
  defineRoute(endpoints.setDeliveryPreference, ({ database }, { member, params, input }) =>
    setDeliveryPreference(database, member, params.unitId, input.deliveryPreference),
  ),
];

export const letterRoutes: Route[] = [
  defineRoute(endpoints.listLetters, ({ database }, { member, input }) =>
    listLetters(database, member, input),
  ),
  defineRoute(endpoints.getLetter, ({ database }, { member, params }) =>
    getLetter(database, member, params.letterId),
  ),
  defineRoute(endpoints.downloadLetter, async (context, { member, params }) =>
    openLetterPdf(context, member, await getAccessibleLetter(context.database, member, params.letterId)),
  ),
  defineRoute(endpoints.downloadLetterPhoto, async (context, { member, params, input }) => {
    const letter = await getAccessibleLetter(context.database, member, params.letterId);
    return openLetterPhoto(context, letter, params.photoId, input.size);
  }),
  defineRoute(endpoints.downloadLetterAttachment, async (context, { member, params }) => {
    const { id } = await getAccessibleLetter(context.database, member, params.letterId);
    return openAttachment(context, { column: 'letterId', id }, params.attachmentId);
  }),
  defineRoute(endpoints.markLetterRead, ({ database }, { member, params }) =>
    changeDelivery(database, member, markLetterRead(database, member, params.letterId)),
  ),
  defineRoute(endpoints.acknowledgeLetter, ({ database }, { member, params }) =>
    acknowledgeLetter(database, member, params.letterId),
  ),
  defineRoute(endpoints.createLetterResponse, (context, { member, params, input }) =>
    createLetterResponse(context, member, params.letterId, input),
  ),
  defineRoute(endpoints.createLetterReply, (context, { member, params, input }) =>
    createLetterReply(context, member, params.letterId, input),
  ),
  defineRoute(endpoints.sendLetterCopy, (context, { member, params, input }) =>
    sendLetterCopy(context, member, params.letterId, input.residentId),
  ),
  ...mailingRoutes,
  ...settingsRoutes,
  ...createLetterPages(violationLinkHandlers),
];
