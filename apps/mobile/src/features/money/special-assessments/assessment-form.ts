import { addCalendarMonths, calendarDateField, endpoints, LIMITS, type CalendarDate } from '@hoa/contract';
import * as v from 'valibot';

const COUNT_MESSAGE = `Enter a number from 1 to ${LIMITS.installmentCount}.`;

/** The `intervalMonths` of a schedule whose dates the user picks one by one. */
export const CUSTOM_INTERVAL = 0;

const fieldsSchema = v.object({
  ...v.omit(endpoints.previewSpecialAssessment.request, ['selection', 'dueDates']).entries,
  installmentCount: v.pipe(
    v.number(COUNT_MESSAGE),
    v.minValue(1, COUNT_MESSAGE),
    v.maxValue(LIMITS.installmentCount, COUNT_MESSAGE),
  ),
  intervalMonths: v.number(),
  /** Has a date for every possible installment. Only the first counts unless the interval is `CUSTOM_INTERVAL`. */
  pickedDates: v.array(calendarDateField),
});

export type AssessmentValues = v.InferOutput<typeof fieldsSchema>;

/** Returns a date for every possible installment. */
export function listRegularDates(firstDate: CalendarDate, intervalMonths: number): CalendarDate[] {
  return Array.from({ length: LIMITS.installmentCount }, (_, index) =>
    addCalendarMonths(firstDate, index * intervalMonths),
  );
}

export function listDueDates({
  installmentCount,
  intervalMonths,
  pickedDates,
}: Pick<AssessmentValues, 'installmentCount' | 'intervalMonths' | 'pickedDates'>): CalendarDate[] {
  const [firstDate] = pickedDates;
  const isRegular = firstDate !== undefined && intervalMonths !== CUSTOM_INTERVAL;
  return (isRegular ? listRegularDates(firstDate, intervalMonths) : pickedDates).slice(0, installmentCount);
}

export const assessmentFormSchema = v.pipe(
  fieldsSchema,
  v.forward(
    v.check(
      (values) => new Set(listDueDates(values)).size === listDueDates(values).length,
      'Give each payment its own due date.',
    ),
    ['intervalMonths'],
  ),
);
