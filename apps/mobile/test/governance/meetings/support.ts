import { endpoints } from '@hoa/contract';
import { buildPage, createDevice, launchApp } from '../../support';

export const MEETING_ID = '00000000-0000-4000-8000-0000000000d1';

export function buildAgendaItem(fields = {}) {
  return {
    id: 'item-1',
    revision: 0,
    kind: 'request',
    refId: 'record-1',
    ownershipId: null,
    summary: 'Pool gate',
    detail: 'Open 8 days',
    note: '',
    isConfidential: false,
    isAlwaysConfidential: false,
    ...fields,
  };
}

export function buildMotion(fields = {}) {
  return {
    id: 'motion-1',
    revision: 0,
    text: 'Renew the contract',
    result: 'passed',
    moverName: '',
    seconderName: '',
    yesCount: null,
    noCount: null,
    abstainCount: null,
    minutesMeetingId: null,
    isConfidential: false,
    ...fields,
  };
}

export function buildMeeting(fields = {}) {
  return {
    id: MEETING_ID,
    revision: 0,
    title: '',
    type: 'board',
    date: '2027-03-18T23:00:00.000Z',
    location: 'Clubhouse',
    status: 'draft',
    documentId: null,
    isWithdrawn: false,
    approval: null,
    withdrawnVersions: [],
    agendaItems: [],
    agendaBuiltAt: '2027-03-10T15:00:00.000Z',
    attendees: [],
    motions: [],
    minutesText: '',
    minutesRevision: 0,
    minutesEditorName: null,
    attachments: [],
    notice: null,
    quorumPercent: null,
    voteWeighting: 'equal',
    rollId: null,
    quorum: null,
    allowsProxies: false,
    elections: [],
    ...fields,
  };
}

/** Opens `routeName` for a board whose only meeting has `fields`. */
export async function launchWithMeeting(routeName, fields = {}) {
  const device = createDevice({ role: 'board' });
  const meeting = buildMeeting(fields);
  device.server.setResponse(endpoints.listMeetings, buildPage([meeting]));
  device.server.setResponse(endpoints.getMeeting, meeting);
  device.server.setResponse(endpoints.getMinutesPreview, {
    confidentialMentions: [],
    unprintableCharacters: [],
    correctionNote: null,
    quorumSummary: null,
    ...meeting,
    confidentialSummary: 'For privacy, these minutes leave out 1 violation.',
    previewHash: 'hash-1',
    pdfUrl: '/preview/pdf',
  });
  await launchApp(device, routeName, { meetingId: MEETING_ID });
  return device;
}
