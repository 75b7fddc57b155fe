import {
  addCalendarDays,
  BALLOT_TYPES,
  calendarDateField,
  describePassRule,
  electionFields,
  formatChoiceLimit,
  formatInstant,
  getCalendarDate,
  getLatestDate,
  joinDetails,
  PASS_RULES,
  QUESTION_KINDS,
  questionField,
  voteWeightingField,
  type CalendarDate,
  type Election,
  type Instant,
  type Meeting,
  type Question,
  type TimeOfDay,
} from '@hoa/contract';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

/** A meeting's vote stays open all evening, so that the board closes it when the chair does. */
const DEFAULT_CLOSING_TIME: TimeOfDay = '23:59';
const DEFAULT_VOTING_DAYS = 14;

export type ElectionMeeting = Pick<Meeting, 'id' | 'date' | 'voteWeighting'>;
export type ElectionTemplate = Pick<
  Election,
  'title' | 'ballotType' | 'quorumPercent' | 'voteWeighting' | 'questions'
>;

/** What a `NumberField` can hold. */
const typedNumberSchema = v.nullable(v.union([v.number(), v.nan()]));

const questionValuesSchema = v.object({
  kind: v.picklist(QUESTION_KINDS),
  text: v.string(),
  description: v.string(),
  maxChoiceCount: typedNumberSchema,
  passRule: v.picklist(PASS_RULES),
  passPercent: typedNumberSchema,
  choices: v.array(v.object({ text: v.string(), description: v.string() })),
});
type QuestionValues = v.InferOutput<typeof questionValuesSchema>;

export function buildEmptyChoice(): QuestionValues['choices'][number] {
  return { text: '', description: '' };
}

export function buildEmptyQuestion(): QuestionValues {
  return {
    kind: 'choice',
    text: '',
    description: '',
    maxChoiceCount: 1,
    passRule: 'most_votes',
    passPercent: null,
    choices: [buildEmptyChoice(), buildEmptyChoice()],
  };
}

/** The form keeps what was typed into a field that is now hidden. The request leaves it out. */
function dropHiddenFields({
  choices,
  maxChoiceCount,
  passPercent,
  ...question
}: QuestionValues): v.InferInput<typeof questionField> {
  return {
    ...question,
    ...(question.kind === 'choice' && { choices, maxChoiceCount: maxChoiceCount ?? NaN }),
    passPercent: question.passRule === 'most_votes' ? null : passPercent,
  };
}

export const electionFormSchema = v.object({
  title: electionFields.title,
  questions: v.array(v.pipe(questionValuesSchema, v.transform(dropHiddenFields), questionField)),
  ballotType: v.picklist(BALLOT_TYPES),
  closingDate: calendarDateField,
  closingTime: v.string(),
  quorumPercent: electionFields.quorumPercent,
  voteWeighting: voteWeightingField,
});

export type ElectionFormValues = v.InferInput<typeof electionFormSchema>;
export type ElectionFormControl = Control<
  ElectionFormValues,
  unknown,
  v.InferOutput<typeof electionFormSchema>
>;

export function getElectionMeeting({
  meetingId,
  meeting,
  voteWeighting,
}: Election): ElectionMeeting | undefined {
  return meetingId === null || meeting === null
    ? undefined
    : { id: meetingId, date: meeting.date, voteWeighting };
}

export function getClosingValues(
  { closesAt, meeting }: { closesAt: Instant | undefined; meeting: ElectionMeeting | undefined },
  { timeZone, today }: { timeZone: string; today: CalendarDate },
): Pick<ElectionFormValues, 'closingDate' | 'closingTime'> {
  if (closesAt !== undefined) {
    return {
      closingDate: getCalendarDate(closesAt, timeZone),
      closingTime: formatInstant(closesAt, timeZone, 'timeOfDay'),
    };
  }
  const closingDate = meeting
    ? getLatestDate(today, getCalendarDate(meeting.date, timeZone))
    : addCalendarDays(today, DEFAULT_VOTING_DAYS);
  return { closingDate, closingTime: DEFAULT_CLOSING_TIME };
}

export function toQuestionValues({ id, choices, ...question }: Question): QuestionValues {
  const typedChoices = choices.map(({ text, description }) => ({ text, description }));
  return { ...question, choices: question.kind === 'choice' ? typedChoices : buildEmptyQuestion().choices };
}

/** Shows the questions in an edit conflict. */
export function formatQuestionValues(questions: QuestionValues[]): string {
  return questions
    .map((question) => {
      const choiceTexts = question.choices.map(({ text, description }) => joinDetails([text, description]));
      const choiceLines =
        question.kind === 'yes_no'
          ? ['Yes or no']
          : [formatChoiceLimit({ maxChoiceCount: question.maxChoiceCount ?? 1 }), ...choiceTexts];
      return [question.text, question.description, ...choiceLines, describePassRule(question)]
        .filter(Boolean)
        .join('\n');
    })
    .join('\n\n');
}
