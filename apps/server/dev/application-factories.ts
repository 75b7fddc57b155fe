import { endpoints, type ApplicationDetail, type EndpointInput } from '@hoa/contract';
import type { UnitHandle, UserHandle } from './factories';

type Fields<Name extends keyof typeof endpoints> = Partial<EndpointInput<(typeof endpoints)[Name]>>;

export const DENIAL = {
  outcome: 'denied',
  rule: 'Declaration § 7.2: a fence is at most 5 feet high.',
  text: 'This one is a foot too high.',
} as const;

/** `author` is an owner of `unit`, or a board member who enters a paper application. */
export function createApplication(
  author: UserHandle,
  unit: UnitHandle,
  fields: Fields<'createApplication'> = {},
): Promise<ApplicationDetail> {
  return author.call(endpoints.createApplication, {
    unitId: unit.id,
    title: 'Cedar fence',
    description: 'Six feet high, along the back lot line.',
    ...fields,
  });
}

/** By default, approves without conditions. */
export function decideApplication(
  board: UserHandle,
  { id }: ApplicationDetail,
  fields: Fields<'decideApplication'> = {},
): Promise<ApplicationDetail> {
  return board.call(endpoints.decideApplication, { applicationId: id, outcome: 'approved', ...fields });
}

/** By default, asks a question. */
export function takeApplicationStep(
  author: UserHandle,
  { id }: ApplicationDetail,
  fields: Fields<'takeApplicationStep'> = {},
): Promise<ApplicationDetail> {
  return author.call(endpoints.takeApplicationStep, {
    applicationId: id,
    action: 'ask',
    text: 'Which stain?',
    ...fields,
  });
}
