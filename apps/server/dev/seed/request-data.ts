import type { RequestAction, RequestCategory, RequestStatus } from '@hoa/contract';
import type { DemoPhotoName } from './photos';

/** The actions of the board, or else of the request's creator, on one day. */
export interface DemoRequestStep {
  daysAgo: number;
  isByCreator?: boolean;
  assignee?: string;
  status?: RequestStatus;
  action?: RequestAction;
  reason?: string;
  comment?: string;
}

export interface DemoRequest {
  /** Absent when the board files the request for a common area. */
  unitLabel?: string;
  daysAgo: number;
  title: string;
  category: RequestCategory;
  location: string;
  description: string;
  photoNames?: DemoPhotoName[];
  steps?: DemoRequestStep[];
}

/** Oldest first. */
export const DEMO_REQUESTS: DemoRequest[] = [
  {
    unitLabel: '4B',
    daysAgo: 64,
    title: 'Branch across the path',
    category: 'landscaping',
    location: 'Between buildings 3 and 4',
    description: "It came down in last night's storm and is too heavy to move.",
    photoNames: ['branch'],
    steps: [
      { daysAgo: 63, status: 'in_progress', assignee: 'Buckeye Tree Care' },
      { daysAgo: 61, status: 'resolved' },
      { daysAgo: 60, isByCreator: true, status: 'closed', comment: 'All clear. Thank you!' },
    ],
  },
  {
    unitLabel: '6A',
    daysAgo: 41,
    title: 'Garage keypad sticks',
    category: 'other',
    location: 'North garage',
    description: 'The 4 and the 7 take several presses in the cold.',
    steps: [
      { daysAgo: 39, status: 'in_progress', assignee: 'Capital Door and Gate' },
      { daysAgo: 33, status: 'resolved', comment: 'The keypad was replaced. Your code is the same.' },
    ],
  },
  {
    unitLabel: '6A',
    daysAgo: 27,
    title: 'Dishwasher will not drain',
    category: 'plumbing',
    location: 'Kitchen',
    description: 'There is an inch of water in the bottom after every cycle.',
    steps: [
      {
        daysAgo: 26,
        status: 'closed',
        action: 'decline',
        reason: "Appliances inside a home are the owner's to repair. Neighbors recommend Hartley Plumbing.",
      },
    ],
  },
  {
    unitLabel: '4B',
    daysAgo: 15,
    title: 'Laundry sink drips',
    category: 'plumbing',
    location: 'Building 4 laundry room',
    description: 'The pipe under the sink drips whenever the water runs.',
    photoNames: ['sink'],
    steps: [
      { daysAgo: 14, status: 'in_progress', assignee: 'Hartley Plumbing' },
      { daysAgo: 4, status: 'resolved', comment: 'They replaced the trap. Tell us if it drips again.' },
    ],
  },
  {
    daysAgo: 12,
    title: 'Broken fence boards',
    category: 'common_area',
    location: 'Behind the playground',
    description: 'Two boards are broken, and the gap is wide enough for a dog.',
    photoNames: ['fence'],
    steps: [{ daysAgo: 6, status: 'in_progress', assignee: 'Oakline Fence' }],
  },
  {
    unitLabel: '2A',
    daysAgo: 8,
    title: 'Pool gate will not latch',
    category: 'common_area',
    location: 'Pool, east entrance',
    description: 'The gate swings back open unless you lift it. A child could walk right in.',
    photoNames: ['pool-gate'],
    steps: [{ daysAgo: 3, isByCreator: true, comment: 'It was open again this morning.' }],
  },
  {
    unitLabel: '5C',
    daysAgo: 6,
    title: 'Pool gate left open',
    category: 'common_area',
    location: 'Pool',
    description: "It doesn't click shut anymore.",
    steps: [
      { daysAgo: 5, status: 'closed', reason: 'A neighbor reported this too. We are getting a quote.' },
    ],
  },
  {
    unitLabel: '4B',
    daysAgo: 2,
    title: 'Sprinkler leak',
    category: 'landscaping',
    location: 'By the mailboxes',
    description: 'One head sprays straight up, and the sidewalk stays wet until noon.',
    photoNames: ['sprinkler', 'puddle'],
    steps: [
      { daysAgo: 1, status: 'in_progress', assignee: 'Clearwater Irrigation' },
      { daysAgo: 0, comment: 'That zone is shut off, and the repair is booked for this week.' },
    ],
  },
  {
    unitLabel: '9A',
    daysAgo: 0,
    title: 'Hallway light is out',
    category: 'common_area',
    location: 'Building 9, second floor',
    description: 'The end by the stairs is very dark at night.',
    photoNames: ['hallway-light'],
  },
];
