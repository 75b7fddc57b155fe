import { endpoints, REQUEST_REOPEN_DAYS } from '@hoa/contract';
import { runRequestClosingJob } from '../../src/modules/property/requests';
import type { UserHandle } from '../factories';
import type { Demo } from './demo';
import { renderDemoPhoto } from './photos';
import { DEMO_REQUESTS, type DemoRequest, type DemoRequestStep } from './request-data';

async function applyStep(
  user: UserHandle,
  requestId: string,
  { assignee, status, action, reason, comment }: DemoRequestStep,
): Promise<void> {
  if (assignee !== undefined) {
    await user.call(endpoints.assignRequest, { requestId, assignee });
  }
  if (status !== undefined) {
    await user.call(endpoints.changeRequestStatus, { requestId, status, action, reason });
  }
  if (comment !== undefined) {
    await user.call(endpoints.createRequestComment, { requestId, text: comment });
  }
}

async function seedRequest(demo: Demo, request: DemoRequest): Promise<void> {
  const { unitLabel, daysAgo, photoNames = [], steps = [], ...fields } = request;
  const { board } = demo.community;
  const creator = unitLabel === undefined ? board : demo.getOwner(unitLabel);
  demo.setClockDaysAgo(daysAgo, '06:52');
  const { id: requestId } = await creator.call(endpoints.createRequest, fields);
  for (const photoName of photoNames) {
    await creator.call(endpoints.uploadRequestPhoto, { requestId, file: await renderDemoPhoto(photoName) });
  }
  for (const step of steps) {
    demo.setClockDaysAgo(step.daysAgo, step.isByCreator ? '18:05' : '07:35');
    await applyStep(step.isByCreator ? creator : board, requestId, step);
  }
  const lastStep = steps.at(-1);
  if (lastStep?.status === 'resolved') {
    demo.setClockDaysAgo(lastStep.daysAgo - REQUEST_REOPEN_DAYS, '07:40');
    await runRequestClosingJob(demo.server.context);
  }
}

export async function seedRequests(demo: Demo): Promise<void> {
  for (const request of DEMO_REQUESTS) {
    await seedRequest(demo, request);
  }
}
