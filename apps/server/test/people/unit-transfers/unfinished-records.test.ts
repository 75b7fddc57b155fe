import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import { addRosterOwner, createCommunityWithResident, createResident, sellUnit } from '../../support';
import { createRequest, joinAsBuyer } from './support';

const TODAY = '2027-03-10';

function previewSale(unit) {
  return unit.community.board.call(endpoints.previewSale, { unitId: unit.id, closingDate: TODAY });
}

async function getOnlyRequest(user) {
  const { items } = await user.call(endpoints.listRequests, { filter: 'open' });
  expect(items).toHaveLength(1);
  return user.call(endpoints.getRequest, { requestId: items[0].id });
}

describe('a request', () => {
  test('is offered only while it is unfinished', async () => {
    const { unit, resident } = await createCommunityWithResident();
    await createRequest(resident, unit, { title: 'Roof leak' });
    const { id: requestId } = await createRequest(resident, unit, { title: 'Loose step' });
    await resident.call(endpoints.changeRequestStatus, { requestId, status: 'closed' });

    expect((await previewSale(unit)).requests).toMatchObject([{ title: 'Roof leak', isSelected: false }]);
  });

  test.each([
    ['Dana Reyes: roof leak', '[seller]: roof leak'],
    ['Leak at DANA’s door', 'Leak at [seller]’s door'],
    ['Call O’Nuñez-Park first', 'Call [seller] first'],
    ['The rose bush', 'The rose bush'],
  ])('titled "%s" is offered as "%s"', async (title, expectedTitle) => {
    const { unit, resident } = await createCommunityWithResident();
    await addRosterOwner(unit, { name: "The Rose O'Nunez-Park Trust" });
    await createRequest(resident, unit, { title });

    expect((await previewSale(unit)).requests).toMatchObject([{ title: expectedTitle }]);
  });

  test("reaches the buyer without the seller's name or messages", async () => {
    const { unit, resident } = await createCommunityWithResident();
    const fields = { location: "Dana's attic", description: 'We are in Lisbon' };
    const { id: requestId } = await createRequest(resident, unit, fields);
    await resident.call(endpoints.createRequestComment, { requestId, text: 'The key is under the mat' });

    const sale = await sellUnit(unit, TODAY, { requestIds: [requestId] });

    const request = await getOnlyRequest(await joinAsBuyer(unit, sale));
    expect(JSON.stringify(request)).not.toMatch(/Dana|Reyes|Lisbon|under the mat/);
  });

  test('keeps its contractor and status, and is open only once', async () => {
    const { board, unit, resident } = await createCommunityWithResident();
    const { id: requestId } = await createRequest(resident, unit);
    await board.call(endpoints.assignRequest, { requestId, assignee: 'Ace Roofing' });
    await board.call(endpoints.changeRequestStatus, { requestId, status: 'in_progress' });

    await sellUnit(unit, TODAY, { requestIds: [requestId] });

    expect(await getOnlyRequest(board)).toMatchObject({ status: 'in_progress', assignee: 'Ace Roofing' });
  });

  test('by a tenant who stays is still theirs', async () => {
    const { unit } = await createCommunityWithResident();
    const tenant = await createResident(unit, { name: 'Theo Lund', residentType: 'tenant' });
    const { id } = await createRequest(tenant, unit, { description: 'Above the stairs' });

    await sellUnit(unit, TODAY, { requestIds: [id] });

    expect(await getOnlyRequest(tenant)).toMatchObject({ isMine: true, description: 'Above the stairs' });
  });
});

describe('a violation', () => {
  async function sellWithViolation() {
    const { board, unit } = await createCommunityWithResident();
    const { violationId } = await createNotice(unit, { description: 'Dana left the bins out' });
    await sellUnit(unit, TODAY, { violationIds: [violationId] });
    return { board, violationId };
  }

  test("becomes the buyer's draft, without the seller's name, notice or deadline", async () => {
    const { board } = await sellWithViolation();

    const { items } = await board.call(endpoints.listViolations, { filter: 'draft' });

    expect(await board.call(endpoints.getViolation, { violationId: items[0].id })).toMatchObject({
      ownerNames: ['Ines Duarte'],
      description: '[seller] left the bins out',
      notices: [],
      cureBy: null,
    });
  });

  test('is closed for the seller', async () => {
    const { board, violationId } = await sellWithViolation();

    expect(await board.call(endpoints.getViolation, { violationId })).toMatchObject({ status: 'closed' });
  });
});
