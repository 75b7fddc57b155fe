import { formatCount, formatDailyReportHeadline, formatDate } from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Notification } from '../../platform/notifications';
import { countItems, type ReportItem } from './item-builders';

const EMAIL_ITEM_LIMIT = 25;

interface SavedReport {
  reportId: string;
  communityName: string;
  items: ReportItem[];
}

export function buildReportNotification(
  { communityId, today }: Actor,
  { reportId, communityName, items }: SavedReport,
): Notification {
  const headline = formatDailyReportHeadline(countItems(items));
  const paragraphs = [`This is your daily report for ${formatDate(today, 'full')}.`];
  if (items.length > EMAIL_ITEM_LIMIT) {
    const omittedCount = items.length - EMAIL_ITEM_LIMIT;
    paragraphs.push(`The most urgent are below. The app has ${formatCount(omittedCount, 'more item')}.`);
  }
  return {
    communityId,
    kind: 'daily_report',
    refId: reportId,
    audience: { type: 'board' },
    push: { title: `Daily report for ${communityName}`, body: headline },
    email: {
      subject: `Daily report for ${formatDate(today, 'short')}: ${headline}`,
      heading: headline,
      paragraphs,
      items: items.slice(0, EMAIL_ITEM_LIMIT).map(({ title, detail }) => ({ title, detail })),
    },
  };
}
