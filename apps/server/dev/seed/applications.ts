import { addCalendarDays, endpoints } from '@hoa/contract';
import { renderPdf, type Block } from '../../src/pdf';
import { createApplication, decideApplication, takeApplicationStep } from '../application-factories';
import type { UserHandle } from '../factories';
import type { Demo } from './demo';
import { renderDemoPhoto } from './photos';

const DAYS_TO_CLOSING = 45;

async function uploadFenceFiles(
  { server: { context }, community }: Demo,
  owner: UserHandle,
): Promise<string[]> {
  const title = 'Site plan';
  const blocks: Block[] = [
    { type: 'title', text: title },
    { type: 'paragraph', text: '48 feet of fence, 6 inches inside the back lot line, with one gate.' },
  ];
  const letter = { sender: { name: 'Oakline Fence', address: 'Columbus, OH' }, footer: title, blocks };
  const pdf = await renderPdf(
    context,
    { communityId: community.id },
    { title, createdAt: context.clock.getNow(), letters: [letter] },
  );
  const files = [
    await renderDemoPhoto('fence'),
    await renderDemoPhoto('lawn'),
    new File([new Uint8Array(pdf)], `${title}.pdf`),
  ];
  const attachmentIds = [];
  for (const file of files) {
    attachmentIds.push((await owner.call(endpoints.createAttachment, { file })).id);
  }
  return attachmentIds;
}

async function seedDeckAndFence(demo: Demo): Promise<void> {
  const unit = demo.getUnit('3C');
  const owner = demo.getOwner('3C');
  demo.setClockDaysAgo(200);
  const deck = await createApplication(owner, unit, {
    title: 'Deck',
    description: '12 by 16 feet, in cedar, off the kitchen door.',
  });
  demo.setClockDaysAgo(186);
  const { decision } = await decideApplication(demo.community.board, deck, {
    text: 'Keep it 10 feet from the back lot line.',
  });
  await owner.call(endpoints.markLetterRead, { letterId: decision?.letterId ?? '' });

  demo.setClockDaysAgo(11);
  await createApplication(owner, unit, {
    title: 'Cedar fence, 6 feet',
    description: 'Along the back lot line, stained to match the deck. Work would start in May.',
    attachmentIds: await uploadFenceFiles(demo, owner),
  });
}

/** One application waits for the board, and one for its owner's answer. Two are decided, and one home is for sale. */
export async function seedApplications(demo: Demo): Promise<void> {
  const { board } = demo.community;
  await seedDeckAndFence(demo);

  demo.setClockDaysAgo(24);
  const panels = await createApplication(demo.getOwner('5C'), demo.getUnit('5C'), {
    title: 'Solar panels',
    description: '14 black panels, flush with the back slope of the roof.',
  });
  const shed = await createApplication(demo.getOwner('6B'), demo.getUnit('6B'), {
    title: 'Garden shed',
    description: 'A 10 by 14 foot metal shed in the side yard.',
  });
  demo.setClockDaysAgo(5);
  await takeApplicationStep(board, panels, {
    text: 'Where would the conduit run? A sketch from the installer would help.',
  });
  const { decision } = await decideApplication(board, shed, {
    outcome: 'denied',
    rule: 'Declaration § 7.4: a shed is at most 100 square feet, and stands behind the home.',
    text: 'This one is 140 square feet and would be seen from the street. The board would welcome a smaller one in the back yard.',
  });
  await demo.getOwner('6B').call(endpoints.markLetterRead, { letterId: decision?.letterId ?? '' });

  demo.setClock(demo.today);
  await board.call(endpoints.createResaleStatement, {
    unitId: demo.getUnit('3D').id,
    closingDate: addCalendarDays(demo.today, DAYS_TO_CLOSING),
    transferFeeCents: 15000,
  });
}
