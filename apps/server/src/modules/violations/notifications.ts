import { formatDate, formatUnitName, TENANT_COPY_EXPLANATION, type NoticeResponse } from '@hoa/contract';
import type { Member } from '../../context';
import type { Notification } from '../notifications';
import type { NoticeRow } from './notice-lists';
import { noticeRejectionQueue } from './notice-rejections';

export function buildNoticeNotification(issuer: Member, notice: NoticeRow, pdfPath: string): Notification {
  const unitName = formatUnitName(notice.unitLabel);
  return {
    id: notice.id,
    communityId: issuer.communityId,
    kind: 'notice',
    refId: notice.id,
    audience: { type: 'ownership', ownershipId: notice.ownershipId },
    push: { title: issuer.communityName, body: 'You have a new notice from the board.' },
    email: {
      subject: `A notice from ${issuer.communityName}`,
      heading: `A notice about ${unitName}`,
      paragraphs: [
        'The board has sent you the attached letter. It explains what was observed, which rule applies and what to do.',
        'The notice is not a fine. The letter also says how to respond or request a hearing.',
      ],
      details: [
        { label: 'About', value: notice.category },
        { label: 'Fix by', value: formatDate(notice.cureBy, 'long') },
      ],
      attachments: [{ fileName: `Notice ${notice.number}.pdf`, filePath: pdfPath }],
      rejectionQueueName: noticeRejectionQueue.queueName,
    },
  };
}

export function buildCopyNotification(
  sender: Member,
  notice: NoticeRow,
  { copyId, residentId, pdfPath }: { copyId: string; residentId: string; pdfPath: string },
): Notification {
  return {
    id: copyId,
    communityId: sender.communityId,
    kind: 'notice',
    refId: notice.id,
    audience: { type: 'residents', residentIds: [residentId] },
    push: { title: sender.communityName, body: 'The board sent you a copy of a notice.' },
    email: {
      subject: `A copy of a notice from ${sender.communityName}`,
      heading: `A notice about ${formatUnitName(notice.unitLabel)}`,
      paragraphs: [
        TENANT_COPY_EXPLANATION,
        'Your copy is attached. It explains what was observed, which rule applies and what to do.',
      ],
      details: [
        { label: 'About', value: notice.category },
        { label: 'Fix by', value: formatDate(notice.cureBy, 'long') },
      ],
      attachments: [{ fileName: `Notice ${notice.number}.pdf`, filePath: pdfPath }],
    },
  };
}

export function buildResponseNotification(
  author: Member,
  notice: NoticeRow,
  response: NoticeResponse,
): Notification {
  return {
    communityId: author.communityId,
    kind: 'notice_response',
    refId: notice.violationId,
    audience: { type: 'board' },
    excludedUserId: author.userId,
    push: { title: author.communityName, body: 'An owner responded to a notice.' },
    email: {
      subject: `${formatUnitName(notice.unitLabel)} responded to notice ${notice.number}`,
      heading: `${response.authorName} responded`,
      paragraphs: [response.text],
      details: [
        { label: 'Home', value: formatUnitName(notice.unitLabel) },
        { label: 'About', value: notice.category },
      ],
    },
  };
}
