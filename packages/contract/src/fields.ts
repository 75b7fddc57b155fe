import * as v from 'valibot';
import { formatCents } from './rules/amounts';
import { isCalendarDate, isTimeZone, JANUARY, MONTHS_PER_YEAR } from './rules/calendar-dates';
import { LIMITS } from './rules/limits';
import { formatNumber } from './rules/text';
import { cleanPastedText } from './rules/text-matching';

// These schemas validate requests. Their messages appear under form fields.

export const idField = v.pipe(v.string('Choose one.'), v.uuid('Choose one.'), v.toLowerCase());

/** Text that may be empty. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createTextField(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string('Enter some text.'),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${formatNumber(maxLength)} characters.`),
    v.check((text) => !/[\0\uD800-\uDFFF]/u.test(text), "This has a character that can't be saved."),
  );
}

export function createRequiredTextField(maxLength: number, emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(v.string(emptyMessage), createTextField(maxLength), v.nonEmpty(emptyMessage));
}

/** Validates with `field`, except that null and blank text become null. */
export function createNullableField(field: v.GenericSchema<string>): v.GenericSchema<string | null> {
  return v.pipe(
    v.nullable(v.string('Enter some text.')),
    v.transform((text) => (text?.trim() ? text : null)),
    v.nullable(field),
  );
}

/** Turns a rule that returns a message or null into a step of a pipe. */
export function createErrorCheck<Value>(
  getError: (value: Value) => string | null,
): v.GenericValidation<Value> {
  return v.check(
    (value: Value) => getError(value) === null,
    ({ input }) => getError(input) ?? '',
  );
}

export const personNameField = createRequiredTextField(LIMITS.titleLength, 'Enter a name.');

export const emailField = v.pipe(
  createRequiredTextField(LIMITS.emailLength, 'Enter an e-mail address.'),
  v.transform(cleanPastedText),
  v.trim(),
  v.toLowerCase(),
  v.rfcEmail('Enter an e-mail address like name@example.com.'),
  v.regex(/@.+\./, 'Enter an e-mail address like name@example.com.'),
);

export const calendarDateField = v.pipe(
  v.string('Choose a date.'),
  v.nonEmpty('Choose a date.'),
  v.check(isCalendarDate, 'Choose a date between 1970 and 2199.'),
);

/** A whole number from `min` to `max`. Any other input gets `message`. */
export function createIntegerField(
  { min, max }: { min: number; max: number },
  message: string,
): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export const monthNumberField = createIntegerField({ min: JANUARY, max: MONTHS_PER_YEAR }, 'Choose a month.');

/** An ISO 8601 instant with any offset, normalized to UTC. */
export const instantField = v.pipe(
  v.string('Choose a date and time.'),
  v.isoTimestamp('Choose a date and time.'),
  v.check(
    (text) => isCalendarDate(text.slice(0, 'YYYY-MM-DD'.length)) && !Number.isNaN(Date.parse(text)),
    'Choose a date between 1970 and 2199.',
  ),
  v.transform((text) => new Date(text).toISOString()),
);

export const timeOfDayField = v.pipe(
  v.string('Choose a time.'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'),
);

export const timeZoneField = v.pipe(
  v.string('Choose a time zone.'),
  v.check(isTimeZone, 'Choose a time zone.'),
);

/** Integer cents from zero to the amount limit. */
export const centsField = v.pipe(
  v.number('Enter an amount, like 200.00.'),
  v.integer('Enter an amount in whole cents.'),
  v.minValue(0, "The amount can't be negative."),
  v.maxValue(LIMITS.amountCents, `The most you can enter is ${formatCents(LIMITS.amountCents)}.`),
);

export const positiveCentsField = v.pipe(centsField, v.minValue(1, 'Enter an amount above $0.00.'));

/** A query string carries a boolean as text. */
export const queryBooleanField = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false'])], 'Use true or false.'),
  v.transform((value) => value === true || value === 'true'),
);

const COUNTER_MESSAGE = 'Use a whole number from 0 up.';

export const counterField = v.pipe(
  v.number(COUNTER_MESSAGE),
  v.safeInteger(COUNTER_MESSAGE),
  v.minValue(0, COUNTER_MESSAGE),
);

/** The `revision` of the record that an update was edited from. Every update of an editable record takes it. */
export const baseRevisionField = v.optional(counterField);

/** The `previewHash` of the preview that the user confirmed. Every irreversible action takes it. */
export const previewHashField = v.optional(createTextField(LIMITS.titleLength));

/** A list in a field of an upload, which can hold only text. */
export const commaSeparatedField = v.pipe(
  v.string(),
  v.transform((text) => text.split(',')),
);
