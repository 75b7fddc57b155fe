import { createPdfFile } from '../../support/files';
import { EVENT_TIMES, PHOTO_FILE } from '../support/records';
import { allow, BOARD, MEMBERS, OWNER_AND_BOARD } from './audiences';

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
  getResidentDashboard: allow(MEMBERS),

  listRequests: allow(MEMBERS, () => ({ search: '' })),
  createRequest: allow(OWNER_AND_BOARD, ({ unitId }) => ({
    unitId,
    title: 'Leaking tap',
    category: 'plumbing',
    location: 'Kitchen',
    description: 'It drips.',
  })),
  getRequest: allow(OWNER_AND_BOARD),
  changeRequestStatus: allow(OWNER_AND_BOARD, () => ({ status: 'closed', reason: 'Sent twice' })),
  assignRequest: allow(BOARD, () => ({ assignee: 'Ace Plumbing' })),
  listRequestAssignees: allow(BOARD),
  createRequestComment: allow(OWNER_AND_BOARD, () => ({ text: 'Any news?' })),
  uploadRequestPhoto: allow(OWNER_AND_BOARD, () => ({ file: PHOTO_FILE })),
  downloadRequestPhoto: allow(OWNER_AND_BOARD, ({ requestPhotoId }) => ({ photoId: requestPhotoId })),

  listAnnouncements: allow(MEMBERS),
  getAnnouncement: allow(MEMBERS),
  createAnnouncement: allow(BOARD, () => ANNOUNCEMENT),
  updateAnnouncement: allow(BOARD, () => ANNOUNCEMENT),
  deleteAnnouncement: allow(BOARD),
  listUnreachedUnits: allow(BOARD),

  listEvents: allow(MEMBERS, () => ({ period: 'upcoming' })),
  getEvent: allow(MEMBERS),
  setRsvp: allow(MEMBERS, () => ({ answer: 'yes' })),
  listRsvps: allow(BOARD),
  createEvent: allow(BOARD, () => EVENT),
  updateEvent: allow(BOARD, () => EVENT),
  publishEvent: allow(BOARD, buildDraftEventFields),
  cancelEvent: allow(BOARD),
  deleteEvent: allow(BOARD, buildDraftEventFields),

  listDocuments: allow(MEMBERS, () => ({ search: '' })),
  getDocument: allow(MEMBERS),
  downloadDocument: allow(MEMBERS),
  uploadDocument: allow(BOARD, () => ({ ...DOCUMENT, file: createPdfFile() })),
  updateDocument: allow(BOARD, () => DOCUMENT),
  deleteDocument: allow(BOARD),
};
