import { createPdfFile } from '../../support/files';
import { EVENT_TIMES, PHOTO_FILE } from '../support/records';
import { allowCallers, BOARD, MEMBERS, OWNER_AND_BOARD } from './audiences';

const ANNOUNCEMENT = { title: 'Pool', text: 'It opens in May.', pinnedUntil: '2027-06-01' };
const DOCUMENT = { title: 'Budget', category: 'financial', visibility: 'all' };
const EVENT = {
  ...EVENT_TIMES,
  title: 'Yard sale',
  location: 'Clubhouse',
  description: 'Bring a table.',
  capacity: 20,
  published: true,
};

const buildDraftEventFields = ({ draftEventId }) => ({ eventId: draftEventId });

export const communityExpectations = {
  getResidentDashboard: allowCallers(MEMBERS),

  listRequests: allowCallers(MEMBERS, () => ({ search: '' })),
  createRequest: allowCallers([...OWNER_AND_BOARD, 'tenant'], ({ unitId }) => ({
    unitId,
    title: 'Leaking tap',
    category: 'plumbing',
    location: 'Kitchen',
    description: 'It drips.',
  })),
  getRequest: allowCallers(OWNER_AND_BOARD),
  changeRequestStatus: allowCallers(OWNER_AND_BOARD, () => ({ status: 'closed', reason: 'Sent twice' })),
  assignRequest: allowCallers(BOARD, () => ({ assignee: 'Ace Plumbing' })),
  listRequestAssignees: allowCallers(BOARD),
  createRequestComment: allowCallers(OWNER_AND_BOARD, () => ({ text: 'Any news?' })),
  uploadRequestPhoto: allowCallers(OWNER_AND_BOARD, () => ({ file: PHOTO_FILE })),
  downloadRequestPhoto: allowCallers(OWNER_AND_BOARD, ({ requestPhotoId }) => ({ photoId: requestPhotoId })),

  listAnnouncements: allowCallers(MEMBERS),
  getAnnouncement: allowCallers(MEMBERS),
  downloadAnnouncementAttachment: allowCallers(MEMBERS, ({ announcementAttachmentId }) => ({
    attachmentId: announcementAttachmentId,
  })),
  createAnnouncement: allowCallers(BOARD, () => ANNOUNCEMENT),
  updateAnnouncement: allowCallers(BOARD, () => ANNOUNCEMENT),
  deleteAnnouncement: allowCallers(BOARD),
  listUnreachedUnits: allowCallers(BOARD),

  listEvents: allowCallers(MEMBERS, () => ({ period: 'upcoming' })),
  getEvent: allowCallers(MEMBERS),
  setRsvp: allowCallers(MEMBERS, () => ({ answer: 'yes' })),
  listRsvps: allowCallers(BOARD),
  createEvent: allowCallers(BOARD, () => EVENT),
  updateEvent: allowCallers(BOARD, () => EVENT),
  publishEvent: allowCallers(BOARD, buildDraftEventFields),
  cancelEvent: allowCallers(BOARD),
  deleteEvent: allowCallers(BOARD, buildDraftEventFields),

  listDocuments: allowCallers(MEMBERS, () => ({ search: '' })),
  getDocument: allowCallers(MEMBERS),
  downloadDocument: allowCallers(MEMBERS),
  createAttachment: allowCallers(MEMBERS, () => ({ fileName: 'Plan.jpg', file: PHOTO_FILE })),
  uploadDocument: allowCallers(BOARD, () => ({ ...DOCUMENT, file: createPdfFile() })),
  updateDocument: allowCallers(BOARD, () => DOCUMENT),
  deleteDocument: allowCallers(BOARD),
};
