import { readFileSync } from 'node:fs';
import { endpoints, getZonedInstant } from '@hoa/contract';
import { expect } from '@playwright/test';
import { differenceBy, groupBy, kebabCase, uniqBy } from 'es-toolkit';
import { drainQueues } from '../../../apps/server/dev/context';
import { createCommunity, createResident, createUnit } from '../../../apps/server/dev/factories';
import { scheduledJobs } from '../../../apps/server/src/jobs/schedule';
import { emailQueue } from '../../../apps/server/src/modules/platform/notifications/email-delivery';
import { test as baseTest } from '../fixtures';
import { expectNoSeriousViolations } from './capture';
import { capturePdf } from './pdfs';
import { saveFullPage } from './server-pages';

const FONT_URL = new URL('../../../apps/server/src/pages/inter-basic.woff2', import.meta.url);
/** An e-mail loads no font, and this one is as wide as a phone's own. */
const FONT_FACE_RULE = `@font-face {
  font-family: Inter; font-weight: 400 700; src: url(data:font/woff2;base64,${readFileSync(FONT_URL, 'base64')});
}`;

/** Sets the clock to noon on `date` in the factories' time zone. */
export function setDate({ context }, date) {
  context.clock.runFrom(getZonedInstant(date, '12:00', 'America/New_York'));
}

export async function runJobs(server, date, ...jobNames) {
  setDate(server, date);
  for (const jobName of jobNames) {
    await scheduledJobs.get(jobName)(server.context);
  }
}

async function captureEmail(page, { html }, name, state) {
  await page.setContent(html);
  await page.addStyleTag({ content: FONT_FACE_RULE });
  for (const colorScheme of ['dark', 'light']) {
    await saveFullPage(page, name, state, colorScheme);
  }
  await expectNoSeriousViolations(page);
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(contentWidth).toBe(page.viewportSize().width);
}

/** Returns one e-mail of each notification of `communityId`, with its kind, and those about users' accounts. */
async function listSentEmails({ mailer, jobQueue }, communityId) {
  const jobs = (await jobQueue.findJobs(emailQueue.queueName)).map(({ data }) => data);
  const emails = mailer.sentEmails.map((email) => {
    const job = jobs.find(
      ({ recipient, content }) => recipient.to === email.to && content.subject === email.subject,
    );
    return {
      ...email,
      kind: 'account',
      communityId,
      ...job?.record,
      id: job?.notificationId ?? email.subject,
    };
  });
  return uniqBy(emails, ({ id }) => id).filter((email) => email.communityId === communityId);
}

async function captureEmails(page, emails, state) {
  for (const [kind, emailsOfKind] of Object.entries(groupBy(emails, (email) => email.kind))) {
    for (const [index, email] of emailsOfKind.entries()) {
      await captureEmail(page, email, `Email-${kind}`, index === 0 ? state : `${state}-${index + 1}`);
    }
  }
}

function listLetters({ database }, { ownershipId }) {
  return database
    .selectFrom('letters')
    .select(['id', 'kind'])
    .where('ownershipId', '=', ownershipId)
    .execute();
}

async function captureLetter(board, { id: letterId, kind }, state) {
  const { pdfUrl, attachments } = await board.call(endpoints.getLetter, { letterId });
  await capturePdf((await board.download(pdfUrl)).bytes, `Letter-${kind}`, state);
  for (const { url, name } of attachments) {
    await capturePdf((await board.download(url)).bytes, `Letter-${kind}`, `${state}-${kebabCase(name)}`);
  }
}

export const test = baseTest.extend({
  hasQueueWorkers: [false, { scope: 'worker' }],
  // A short e-mail gets a short image.
  viewport: { width: 390, height: 400 },
  names: { community: 'Maple Court', unit: '4B', owner: 'Dana Reyes' },

  /** A community with one owner, who gets every message both by e-mail and on paper. */
  async household({ server, names }, provide) {
    const community = await createCommunity(server, { name: names.community });
    const { board } = community;
    const addresses = {
      mailingAddress: 'PO Box 4127\nColumbus, OH 43215',
      contactEmail: 'board@example.com',
    };
    await board.call(endpoints.updateCommunity, addresses);
    const streetAddress = `40 Maple Court, Unit ${names.unit}\nColumbus, OH 43215`;
    const unit = await createUnit(community, { label: names.unit, streetAddress });
    const owner = await createResident(unit, { name: names.owner });
    await owner.call(endpoints.setDeliveryPreference, { unitId: unit.id, deliveryPreference: 'paper' });
    await provide({ community, board, unit, unitId: unit.id, owner });
  },

  /** Runs `action`, captures as `state` each e-mail and letter that it sends, and returns its result. */
  async captureMessages({ page, server: { context }, household: { community, board, unit } }, provide) {
    await provide(async (state, action) => {
      await drainQueues(context);
      context.mailer.sentEmails.length = 0;
      const earlierLetters = await listLetters(context, unit);
      const result = await action();
      await drainQueues(context);

      const emails = await listSentEmails(context, community.id);
      const letters = differenceBy(await listLetters(context, unit), earlierLetters, ({ id }) => id);
      expect.soft(emails.length + letters.length, `Messages sent: state=${state}`).toBeGreaterThan(0);
      await captureEmails(page, emails, state);
      for (const letter of letters) {
        await captureLetter(board, letter, state);
      }
      return result;
    });
  },
});
