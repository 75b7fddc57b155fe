import type { DocumentCategory, DocumentVisibility } from '@hoa/contract';
import type { Block } from '../../src/pdf';

interface DemoDocument {
  title: string;
  category: DocumentCategory;
  visibility: DocumentVisibility;
  daysAgo: number;
  blocks: Block[];
}

function buildSections(textsByHeading: Record<string, string>): Block[] {
  return Object.entries(textsByHeading).flatMap(([heading, text]): Block[] => [
    { type: 'heading', text: heading },
    { type: 'paragraph', text },
  ]);
}

function buildAmountTable(label: string, amountsByName: Record<string, string>, totalRow?: string[]): Block {
  return {
    type: 'table',
    columns: [{ label }, { label: 'Amount', align: 'right' }],
    rows: Object.entries(amountsByName),
    totalRow,
  };
}

export const DEMO_DOCUMENTS: DemoDocument[] = [
  {
    title: 'Maple Court bylaws',
    category: 'bylaws',
    visibility: 'all',
    daysAgo: 210,
    blocks: buildSections({
      'Article 1. Purpose':
        'The association maintains the common property of Maple Court for all of its owners.',
      'Article 2. Members': 'Every owner of a unit is a member. Each unit has one vote.',
      'Article 3. The board':
        'Members elect the board at the annual meeting. Its members serve two years, unpaid.',
      'Article 4. Dues': 'Dues are payable on the first of each month. A late fee applies after 15 days.',
      'Article 5. Exteriors':
        'Owners keep fences, doors and patios in good repair, and ask before changing them.',
      'Article 6. Parking': 'Each unit has two spaces. Trailers and boats may stay for at most 48 hours.',
      'Article 7. Common areas': 'Bins go out the evening before pickup and come in by the evening after.',
    }),
  },
  {
    title: 'Pool and clubhouse rules',
    category: 'bylaws',
    visibility: 'all',
    daysAgo: 195,
    blocks: buildSections({
      Pool: 'The pool is open from 8 AM to 9 PM. Children under 14 need an adult. No glass on the deck.',
      Clubhouse: 'Any owner can reserve the clubhouse through the board. Leave it as you found it.',
    }),
  },
  {
    title: 'Annual meeting minutes',
    category: 'minutes',
    visibility: 'all',
    daysAgo: 120,
    blocks: buildSections({
      Attendance: 'Owners of 27 of the 40 units were present in person or by proxy, which is a quorum.',
      Election: 'Grace Kim was elected president for a second term.',
      Budget: 'The budget was adopted as presented, with no change in dues.',
    }),
  },
  {
    title: 'Annual budget',
    category: 'financial',
    visibility: 'all',
    daysAgo: 64,
    blocks: [
      buildAmountTable(
        'Expense',
        {
          'Landscaping and snow removal': '$28,500.00',
          Insurance: '$14,880.00',
          'Pool, office and fees': '$9,420.00',
          'Repairs and utilities': '$28,800.00',
          'Transfer to reserves': '$12,000.00',
        },
        ['Total', '$93,600.00'],
      ),
    ],
  },
  {
    title: 'Reserve study',
    category: 'financial',
    visibility: 'board',
    daysAgo: 41,
    blocks: [
      buildAmountTable('Replacement', {
        'Roofs, in 2 years': '$148,000.00',
        'Parking lot, in 6 years': '$54,000.00',
        'Pool surface, in 9 years': '$22,000.00',
      }),
    ],
  },
  {
    title: 'Welcome guide for new owners',
    category: 'other',
    visibility: 'all',
    daysAgo: 19,
    blocks: buildSections({
      'Trash and recycling': 'Pickup is on Friday morning. Flatten your boxes.',
      'Mail and keys': 'The seller hands over the mailbox key. Ask the board for a pool fob.',
      Repairs: 'Report anything broken in a common area from the Requests tab of the app.',
    }),
  },
  {
    title: 'Roof bids',
    category: 'financial',
    visibility: 'board',
    daysAgo: 8,
    blocks: [
      buildAmountTable('Contractor', {
        'Alder Roofing, 25-year warranty': '$141,500.00',
        'Summit Exteriors, 30-year warranty': '$152,900.00',
        'Ridgeway and Sons, 20-year warranty': '$136,200.00',
      }),
    ],
  },
];
