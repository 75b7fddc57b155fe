// An independent count of one meeting. Each operation calls the server, predicts its answer and updates the count.

import { endpoints } from '@hoa/contract';
import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { createResident, sellUnit, setClock } from '../../support';
import {
  addElection,
  addMeeting,
  createVotingCommunity,
  findLinkPath,
  MEETING_DATE,
  postBallotForm,
  sendBallot,
  sendPaperBallot,
  sendProxy,
  setCheckIn,
  setHolderCheckIn,
} from './support';

export const UNIT_COUNT = 5;
export const HOLDER_NAMES = ['Ann Holder', 'Bo Holder'];
export const CHOICE_TEXTS = ['Ruth', 'Omar', 'Mai'];

/** Starts a meeting with a secret and a signed election. Each unit has two co-owners on the app. */
export async function createModel() {
  const meetingFixture = await addMeeting(await createVotingCommunity({ unitCount: UNIT_COUNT }));
  const units = [];
  for (const { unit, owner } of meetingFixture.homes) {
    const household = {
      email: owner.user.email,
      accounts: [owner, await createResident(unit)],
      hasLink: true,
    };
    // The last of `households` owns the unit, and `listedHousehold` is on the roll.
    units.push({
      unit,
      households: [household],
      listedHousehold: household,
      isCheckedIn: false,
      holderName: null,
      ballots: { secret: [], signed: [] },
    });
  }
  const fixtures = {
    secret: await addElection(meetingFixture, { title: 'secret', ballotType: 'secret' }),
    signed: await addElection(meetingFixture, { title: 'signed', ballotType: 'signed' }),
  };
  setClock(meetingFixture.server, MEETING_DATE);
  return { ...fixtures.secret, fixtures, units, presentHolders: new Set(), saleCount: 0 };
}

function expectAccepted({ statusCode, body }, isExpected) {
  expect(statusCode, body?.message).toBeOneOf(isExpected ? [200, 204, 303] : [403, 404, 409, 410]);
  return isExpected;
}

const listCurrentBallots = ({ ballots }) => [...ballots.secret, ...ballots.signed.slice(-1)];
const hasVoted = (state) => listCurrentBallots(state).length > 0;
const isRepresented = (model, state) => !state.isCheckedIn && model.presentHolders.has(state.holderName);
const canActForUnit = (state, household) =>
  household === state.listedHousehold && household === state.households.at(-1);
const canTakeBallot = (state, ballotType) => ballotType === 'signed' || state.ballots.secret.length === 0;

function replaceRow(state) {
  state.listedHousehold = state.households.at(-1);
  state.listedHousehold.hasLink = true;
  state.holderName = null;
}

export const OPERATIONS = {
  async voteInApp(model, state, { ballotType, choiceText, index }) {
    const [household] = state.households;
    const response = await sendBallot(
      model.fixtures[ballotType],
      { ...state, owner: household.accounts[index] },
      [choiceText],
    );
    if (expectAccepted(response, canActForUnit(state, household) && canTakeBallot(state, ballotType))) {
      state.ballots[ballotType].push({ choiceText });
    }
  },

  async voteByLink(model, state, { ballotType, choiceText, index }) {
    const household = state.households.at(-index);
    const linkPath = await findLinkPath(model, household.email, { subjectPart: ballotType });
    if (linkPath === undefined) {
      expect(household).not.toBe(state.listedHousehold);
      return;
    }
    const response = await postBallotForm(model.fixtures[ballotType], linkPath, [choiceText]);
    if (
      expectAccepted(
        response,
        household.hasLink && canActForUnit(state, household) && canTakeBallot(state, ballotType),
      )
    ) {
      state.ballots[ballotType].push({ choiceText });
    }
  },

  async voteOnPaper(model, state, { ballotType, choiceText, index }) {
    const isByProxy = index === 1 && state.holderName !== null;
    const previousBallot = state.ballots[ballotType].at(-1);
    const canProxyVote =
      isRepresented(model, state) && (previousBallot === undefined || previousBallot.isByProxy === true);
    const response = await sendPaperBallot(model.fixtures[ballotType], state, [choiceText], { isByProxy });
    if (expectAccepted(response, canTakeBallot(state, ballotType) && (!isByProxy || canProxyVote))) {
      state.ballots[ballotType].push({ choiceText, isByProxy, paperId: response.body.id });
    }
  },

  async removePaperBallot({ board, fixtures }, state, { ballotType }) {
    const voteId = state.ballots[ballotType].at(-1)?.paperId;
    // A removal sends a new link to one election only, which `hasLink` could not express.
    if (voteId !== undefined && state.households.at(-1).hasLink) {
      await board.call(endpoints.deletePaperBallot, { electionId: fixtures[ballotType].electionId, voteId });
      state.ballots[ballotType].pop();
    }
  },

  async giveProxy(model, state, { holderName, index }) {
    const [household] = state.households;
    const isFree =
      state.holderName === null &&
      !state.isCheckedIn &&
      !listCurrentBallots(state).some(({ isByProxy }) => isByProxy);
    const response = await sendProxy(model, { ...state, owner: household.accounts[index] }, holderName);
    if (
      expectAccepted(response, canActForUnit(state, household) && (isFree || state.holderName === holderName))
    ) {
      state.holderName = holderName;
    }
  },

  async givePaperProxy({ board, meetingId }, state, { holderName }) {
    const response = await board.send(endpoints.recordPaperProxy, {
      meetingId,
      unitId: state.unit.id,
      holderName,
    });
    if (expectAccepted(response, !state.isCheckedIn && [null, holderName].includes(state.holderName))) {
      state.holderName = holderName;
    }
  },

  async revokeProxy(model, state, { index }) {
    const [household] = state.households;
    const isUsed =
      state.isCheckedIn ||
      isRepresented(model, state) ||
      listCurrentBallots(state).some(({ isByProxy }) => isByProxy);
    const response = await household.accounts[index].send(endpoints.revokeProxy, {
      meetingId: model.meetingId,
      unitId: state.unit.id,
    });
    if (expectAccepted(response, canActForUnit(state, household) && (state.holderName === null || !isUsed))) {
      state.holderName = null;
    }
  },

  async toggleCheckIn(model, state) {
    state.isCheckedIn = !state.isCheckedIn;
    expectAccepted(await setCheckIn(model, state, state.isCheckedIn), true);
  },

  async toggleHolderCheckIn(model, _state, { holderName }) {
    const wasPresent = model.presentHolders.delete(holderName);
    if (!wasPresent) {
      model.presentHolders.add(holderName);
    }
    expectAccepted(await setHolderCheckIn(model, holderName, !wasPresent), true);
  },

  async sellHome(model, state) {
    model.saleCount += 1;
    const email = `buyer${model.saleCount}@example.com`;
    // A link is signed when its e-mail is sent, so the queue is emptied before the sale ends the links.
    await findLinkPath(model, email);
    const { id: transferId } = await sellUnit(state.unit, '2027-03-30', { buyer: { name: 'Buyer', email } });
    state.households.at(-1).hasLink = false;
    state.households.push({ email, transferId, hasLink: true });
  },

  async undoSale({ board }, state) {
    const buyer = state.households.at(-1);
    if (buyer.transferId === undefined) {
      return;
    }
    const isBuyerListed = buyer === state.listedHousehold;
    const response = await board.send(endpoints.undoSale, {
      transferId: buyer.transferId,
      reason: 'Wrong unit',
    });
    if (expectAccepted(response, !(isBuyerListed && hasVoted(state)))) {
      state.households.pop();
      if (isBuyerListed) {
        replaceRow(state);
      }
    }
  },
};

export async function applyOperation(model, { name, unitIndex, ...parameters }) {
  await OPERATIONS[name](model, model.units[unitIndex], parameters);
  for (const state of model.units) {
    if (
      state.listedHousehold !== state.households.at(-1) &&
      !hasVoted(state) &&
      !isRepresented(model, state)
    ) {
      replaceRow(state);
    }
  }
}

export function countPresentUnits(model) {
  return model.units.filter((state) => state.isCheckedIn || isRepresented(model, state) || hasVoted(state))
    .length;
}

/** Returns the one ballot that counts for each unit that has voted. */
export function listCountedBallots({ units }, ballotType) {
  return units.flatMap(({ ballots }) => ballots[ballotType].slice(-1));
}

export function countVotes(ballots) {
  return { Ruth: 0, Omar: 0, Mai: 0, ...countBy(ballots, ({ choiceText }) => choiceText) };
}
