import { createLinkUrl, respondToLink } from '../../../src/modules/platform/links';
import { addRosterOwner, createCommunityWithUnit } from '../../support';

export const OWNER_EMAIL = 'marco@example.com';

function getLinkToken(url) {
  return url.split('/').at(-1);
}

/** Returns the token of a new link for `unit`, by default a pay link. */
export async function createLinkToken(unit, target) {
  const { context } = unit.community.server;
  const fullTarget = { purpose: 'pay', ownershipId: unit.ownershipId, ...target };
  return getLinkToken(await createLinkUrl(context.database, context, fullTarget));
}

/** Marco Reyes owns Unit 4B, is not on the app, and holds a pay link. */
export async function createOwnerWithLink(serverOptions) {
  const fixture = await createCommunityWithUnit(serverOptions);
  const owner = await addRosterOwner(fixture.unit, { email: OWNER_EMAIL });
  return { ...fixture, owner, token: await createLinkToken(fixture.unit) };
}

/** Returns 200 for a link that is in force, 410 for one that has ended and 404 for any other. */
export async function getLinkStatusCode({ context }, token, purpose = 'pay') {
  const response = await respondToLink(context, purpose, token, async () => ({ statusCode: 200 }));
  return response.statusCode;
}

/** Returns the token of the link under `path` in the text of `email`, or undefined when it has none. */
export function findEmailedToken(email, path = '/pay') {
  return new RegExp(`${path}/([\\w.-]+)`).exec(email.text)?.[1];
}
