import { endpoints } from '@hoa/contract';
import { renderPdf } from '../../src/pdf';
import { createDocxFile } from '../sample-files';
import type { Demo } from './demo';
import { DEMO_DOCUMENTS } from './document-contents';

const SENDER = { name: 'Maple Court', address: '40 Maple Court, Columbus, OH 43215' };

const FORM_DAYS_AGO = 150;

export async function seedDocuments(demo: Demo): Promise<void> {
  demo.setClockDaysAgo(FORM_DAYS_AGO);
  await demo.community.board.call(endpoints.uploadDocument, {
    title: 'Clubhouse reservation form',
    category: 'other',
    file: createDocxFile(),
  });
  for (const { title, category, visibility, daysAgo, blocks } of DEMO_DOCUMENTS) {
    demo.setClockDaysAgo(daysAgo);
    const pdf = await renderPdf(
      demo.server.context,
      { communityId: demo.community.id },
      {
        title,
        createdAt: demo.server.context.clock.getNow(),
        letters: [{ sender: SENDER, footer: title, blocks: [{ type: 'title', text: title }, ...blocks] }],
      },
    );
    const file = new File([new Uint8Array(pdf)], `${title}.pdf`);
    await demo.community.board.call(endpoints.uploadDocument, { title, category, visibility, file });
  }
}
