// How to reach each voting screen in the community of `createVotingFixture`. `role` defaults to the board.

import { endpoints } from '@hoa/contract';
import { chooseOption, fillFields, openFromTab, tapButton } from './actions';
import { chooseMenuAction, markChoice } from './voting';

const openVotes = (page, ...buttonNames) => openFromTab(page, 'More', /^Votes/, ...buttonNames);
const openMeetings = (page, ...buttonNames) => openFromTab(page, 'More', /^Meetings/, ...buttonNames);

async function openVoteMenuAction(page, actionLabel) {
  await openVotes(page, /^Board election/);
  await chooseMenuAction(page, 'Manage vote', actionLabel);
}

async function markBallot(page, reviewLabel) {
  await markChoice(page, /Ruth Abrams/);
  await chooseOption(page, 'Yes');
  await tapButton(page, reviewLabel);
}

export const VOTING_QUERY_SCREENS = {
  Elections: {
    role: 'owner',
    endpoint: endpoints.listElections,
    expectedText: 'Board election',
    navigate: openVotes,
  },
  Election: {
    endpoint: endpoints.getElection,
    expectedText: 'are tied.',
    navigate: (page) => openVotes(page, /^Open seats/),
  },
  OpenElection: {
    endpoint: endpoints.previewElectionOpening,
    expectedText: 'Goes to',
    navigate: (page) => openVotes(page, /^Pet rules/, 'Review and open voting'),
  },
  Recount: {
    endpoint: endpoints.listRecountBallots,
    expectedText: 'Omar Haddad and',
    navigate: (page) => openVotes(page, /^Open seats/, /^Recount/),
  },
  ElectionRecords: {
    endpoint: endpoints.listElectionRecords,
    expectedText: 'Entered a paper ballot',
    navigate: (page) => openVotes(page, /^Open seats/, /^Paper entries/),
  },
  Voters: {
    endpoint: endpoints.listVoters,
    expectedText: 'Harriet Lowell',
    navigate: (page) => openVotes(page, /^Board election/, /^Voter list/),
  },
  Voter: {
    endpoint: endpoints.getVoter,
    expectedText: 'At the meeting',
    navigate: (page) => openMeetings(page, /Annual meeting/, /Harriet Lowell/),
  },
  MeetingNoticePreview: {
    endpoint: endpoints.previewMeetingNotice,
    expectedText: 'Goes to',
    navigate: (page) => openMeetings(page, /Roof meeting/, /^Send the notice/, 'Preview the notice'),
  },
  ProofOfNotice: {
    endpoint: endpoints.getProofOfNotice,
    expectedText: 'homes reached',
    needsNotice: true,
    navigate: (page) => openMeetings(page, /Roof meeting/, /^Proof of notice/),
  },
};

/** The screen before each of these has already loaded its `endpoint`. */
export const VOTING_CACHED_SCREENS = {
  Proxy: {
    role: 'owner',
    endpoint: endpoints.listOwnProxies,
    expectedText: 'How a proxy works',
    navigate: (page) => openVotes(page, /^Can't come/),
  },
  MeetingNotice: {
    endpoint: endpoints.getMeeting,
    expectedText: 'What owners get',
    navigate: (page) => openMeetings(page, /Roof meeting/, /^Send the notice/),
  },
};

/** Submitting before `fillForm` shows `invalidText`. */
export const VOTING_FORMS = {
  Ballot: {
    role: 'owner',
    endpoint: endpoints.castBallot,
    expectedText: 'Choose up to 2',
    navigate: (page) => tapButton(page, /^Board election/),
    fillForm: (page) => markBallot(page, 'Review my ballot'),
    submitLabel: 'Cast my ballot',
    successText: 'Your ballot is in.',
  },
  PaperBallot: {
    endpoint: endpoints.recordPaperBallot,
    expectedText: 'Keep the paper.',
    async navigate(page) {
      await openVotes(page, /^Bylaw change/, /^Voter list/);
      await page.getByRole('checkbox').first().click();
    },
    fillForm: (page) => markBallot(page, 'Review this ballot'),
    submitLabel: 'Enter this ballot',
    successText: 'Paper ballot entered.',
  },
  PaperCount: {
    endpoint: endpoints.createPaperCount,
    expectedText: 'Paper ballots in all',
    navigate: (page) => openVotes(page, /^Paint color/, 'Count the paper ballots'),
    invalidText: 'Enter a whole number, or 0.',
    async fillForm(page) {
      for (const input of await page.getByPlaceholder('Votes on paper').all()) {
        await input.fill('0');
      }
    },
    submitLabel: 'Save the count',
    successText: 'You counted the paper ballots.',
  },
  ElectionEditor: {
    endpoint: endpoints.createElection,
    expectedText: 'Question 1',
    navigate: (page) => openVotes(page, 'New vote'),
    invalidText: 'Give the vote a title.',
    fillForm: (page) =>
      fillFields(page, {
        Title: 'Fence color',
        'The question': 'Which color?',
        'Choice 1': 'White',
        'Choice 2': 'Cedar',
        'Quorum, in percent': '25',
      }),
    submitLabel: 'Save draft',
    successText: 'Draft saved.',
  },
  ExtendElection: {
    endpoint: endpoints.extendElection,
    expectedText: 'New closing date',
    navigate: (page) => openVoteMenuAction(page, 'Give more time'),
    submitLabel: 'Extend voting',
    successText: 'Voting now closes',
  },
  CancelElection: {
    endpoint: endpoints.cancelElection,
    expectedText: 'Every owner is told',
    navigate: (page) => openVoteMenuAction(page, 'Cancel vote'),
    invalidText: 'Give a reason.',
    fillForm: (page) => fillFields(page, { 'Why?': 'A candidate is missing' }),
    submitLabel: 'Cancel this vote',
    successText: 'Vote canceled.',
  },
  VoterCorrection: {
    endpoint: endpoints.correctVoter,
    expectedText: 'After the correction',
    navigate: (page) => openMeetings(page, /Annual meeting/, /Harriet Lowell/, 'Review'),
    invalidText: 'Give a reason.',
    fillForm: (page) => fillFields(page, { 'Why?': 'A co-owner was missing' }),
    submitLabel: 'Correct the voter list',
    successText: 'The voter list is corrected.',
  },
  NewProxy: {
    role: 'owner',
    endpoint: endpoints.createProxy,
    expectedText: 'Who will stand in',
    navigate: (page) => openVotes(page, /^Can't come/, /^Name a proxy for/),
    invalidText: 'Enter their full name.',
    fillForm: (page) => fillFields(page, { 'Who will stand in for you?': 'Grace Kim' }),
    submitLabel: 'Name this proxy',
    successText: 'Grace Kim is your proxy.',
  },
  PaperProxy: {
    endpoint: endpoints.recordPaperProxy,
    expectedText: 'Whose proxy is it?',
    async navigate(page) {
      await openMeetings(page, /Annual meeting/, /Dana Reyes/);
      await page.getByText('At the meeting').waitFor();
      await tapButton(page, 'Add a paper proxy');
    },
    invalidText: 'Enter their full name.',
    fillForm: (page) => fillFields(page, { 'Who holds it?': 'Grace Kim' }),
    submitLabel: 'Add this proxy',
    successText: 'Proxy added.',
  },
  AdjournMeeting: {
    endpoint: endpoints.adjournMeeting,
    expectedText: 'Check-ins start over',
    async navigate(page) {
      await openMeetings(page, /Annual meeting/);
      await chooseMenuAction(page, 'Manage meeting', 'Adjourn to a new date');
    },
    submitLabel: 'Adjourn the meeting',
    successText: 'Adjourned to',
  },
};
