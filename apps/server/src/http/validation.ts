import { setImmediate } from 'node:timers/promises';
import { idField } from '@hoa/contract';
import { chunk, isPlainObject, mapValues } from 'es-toolkit';
import * as v from 'valibot';
import { SLICE_LENGTH } from '../concurrency/slices';
import { NotFoundError, ValidationError } from '../errors';

const MAX_FIELD_ERROR_COUNT = 50;

const pathParametersSchema = v.record(v.string(), v.pipe(v.string(), v.excludes('\0')));

/** Replaces valibot's default messages, which echo the received value. */
function getDefaultMessage(issue: v.BaseIssue<unknown>): string {
  return issue.input === undefined ? 'This is required.' : "This isn't valid.";
}

/** With `abortEarly`, reports only the first invalid field. */
export function parseRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  { abortEarly = false }: { abortEarly?: boolean } = {},
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input ?? {}, {
    message: getDefaultMessage,
    abortPipeEarly: true,
    abortEarly,
  });
  if (result.success) {
    return result.output;
  }
  const issues = result.issues.slice(0, MAX_FIELD_ERROR_COUNT);
  throw new ValidationError(
    Object.fromEntries(issues.map((issue) => [v.getDotPath(issue) ?? 'root', issue.message])),
  );
}

/** A path parameter whose name ends in `Id` must be a UUID; any other value identifies no record. */
export function parsePathParameters(input: unknown): Record<string, string> {
  if (!v.is(pathParametersSchema, input)) {
    throw new NotFoundError();
  }
  const parameters = { ...input };
  for (const name of Object.keys(parameters).filter((name) => name.endsWith('Id'))) {
    const result = v.safeParse(idField, parameters[name]);
    if (!result.success) {
      throw new NotFoundError();
    }
    parameters[name] = result.output;
  }
  return parameters;
}

function isLongList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length > SLICE_LENGTH;
}

/** Drops every property that `schema` does not declare. Other requests run between the slices of a long list. */
export async function parseResponse(schema: v.GenericSchema, result: unknown): Promise<unknown> {
  if (!isPlainObject(result) || !Object.values(result).some(isLongList)) {
    return v.parse(schema, result);
  }
  const shortResult = mapValues(result, (value: unknown) => (isLongList(value) ? value.slice(0, 1) : value));
  const parseWithFields = (fields: object): Record<string, unknown> =>
    v.parse(schema, { ...shortResult, ...fields }) as Record<string, unknown>;

  const response = parseWithFields({});
  for (const [fieldName, value] of Object.entries(result)) {
    if (isLongList(value) && fieldName in response) {
      const parsedSlices: unknown[] = [];
      for (const slice of chunk(value, SLICE_LENGTH)) {
        parsedSlices.push(parseWithFields({ [fieldName]: slice })[fieldName]);
        await setImmediate();
      }
      response[fieldName] = parsedSlices.flat();
    }
  }
  return response;
}
