import { buildRunoffQuestions, parseThreshold } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildQuestionResult } from '../../../src/modules/governance/elections/tally';

function buildQuestion(choiceTexts, fields) {
  const choices = choiceTexts.map((text) => ({ id: text, text }));
  return {
    id: 'question',
    kind: 'choice',
    maxChoiceCount: 1,
    passRule: 'most_votes',
    passPercent: null,
    choices,
    ...fields,
  };
}

/** Tallies one ballot for each vote in `voteCounts`, on a roll of 30 equal units. */
function tallyVotes(question, voteCounts, hasQuorum = true) {
  const ballots = voteCounts.flatMap((voteCount, index) =>
    range(voteCount).map(() => ({
      weight: 1n,
      answers: [{ questionId: question.id, choiceIds: [question.choices[index].id] }],
    })),
  );
  return buildQuestionResult(question, { ballots, rollWeight: 30n, hasQuorum, voteWeighting: 'equal' });
}

test.each([
  ['most_votes', null, [2, 1], 'passed'],
  ['most_votes', null, [1, 2], 'failed'],
  ['most_votes', null, [2, 2], 'tie'],
  ['most_votes', null, [0, 0], 'failed'],
  ['votes_cast', 66.67, [2, 1], 'passed'],
  ['votes_cast', 67, [2, 1], 'failed'],
  ['votes_cast', 75, [3, 1], 'passed'],
  ['votes_cast', 50.01, [2, 2], 'failed'],
  ['whole_roll', 66.67, [20, 0], 'passed'],
  ['whole_roll', 66.67, [19, 0], 'failed'],
  ['whole_roll', 50.01, [16, 1], 'passed'],
  ['whole_roll', 50.01, [15, 1], 'failed'],
  ['whole_roll', 33.33, [10, 11], 'failed'],
])(
  'a yes or no question by %s of %s with %j has %s',
  (passRule, passPercent, voteCounts, expectedOutcome) => {
    const question = buildQuestion(['Yes', 'No'], { kind: 'yes_no', passRule, passPercent });

    expect(tallyVotes(question, voteCounts).outcome).toBe(expectedOutcome);
  },
);

test.each([
  [[3, 1, 2], 'Ruth and Mai won.'],
  [[2, 2, 1], 'Ruth and Omar won.'],
  [[3, 2, 2], 'Ruth won. Omar and Mai are tied.'],
  [[2, 2, 2], 'Ruth, Omar and Mai are tied.'],
  [[3, 0, 0], 'Ruth won. No other choice got enough votes.'],
  [[0, 0, 0], 'No choice got enough votes.'],
])('two seats with the votes %j give "%s"', (voteCounts, expectedSummary) => {
  const question = buildQuestion(['Ruth', 'Omar', 'Mai'], { maxChoiceCount: 2 });

  expect(tallyVotes(question, voteCounts).summary).toBe(expectedSummary);
});

test('nothing is decided without a quorum', () => {
  expect(tallyVotes(buildQuestion(['Ruth', 'Omar']), [3, 1], false).outcome).toBe('no_quorum');
});

test('a runoff has the tied choices and the seats that are left', () => {
  const question = buildQuestion(['Ruth', 'Omar', 'Mai'], { maxChoiceCount: 2 });

  const runoffQuestions = buildRunoffQuestions([question], [tallyVotes(question, [3, 2, 2])]);

  expect(runoffQuestions).toMatchObject([
    { maxChoiceCount: 1, choices: [{ text: 'Omar' }, { text: 'Mai' }] },
  ]);
});

test.each([
  ['25', 25],
  [' 12.5 %', 12.5],
  ['2/3', 66.67],
  ['66 2/3%', 66.67],
  ['1/0', null],
  ['half', null],
])('the threshold "%s" is read as %s', (text, expectedPercent) => {
  expect(parseThreshold(text)).toBe(expectedPercent);
});
