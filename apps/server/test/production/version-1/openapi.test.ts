import { difference, union } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support';
import { readCompressedFixture } from './support';

/** Lists `schema` itself and everything within it. The variants of a union share a name. */
function listFields(schema, { name, parentName, isRequired = false }) {
  const { type, nullable, properties = {}, required = [], items } = schema;
  const variants = schema.anyOf ?? schema.oneOf ?? [];
  const types = [type, nullable && 'null'].filter(Boolean);
  return [
    { name, parentName, isRequired, types, enumValues: schema.enum ?? [] },
    ...variants.flatMap((variant) => listFields(variant, { name, parentName, isRequired })),
    ...(items ? listFields(items, { name: `${name}[]`, parentName: name }) : []),
    ...Object.entries(properties).flatMap(([key, property]) =>
      listFields(property, { name: `${name}.${key}`, parentName: name, isRequired: required.includes(key) }),
    ),
  ];
}

function getContentSchema({ content = {} } = {}) {
  return Object.values(content)[0]?.schema ?? {};
}

/** Combines the path parameters, the query and the body. The server reads a missing body as an empty object. */
function getRequestSchema({ parameters = [], requestBody }) {
  const { properties, required = [] } = getContentSchema(requestBody);
  return {
    properties: {
      ...Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      ...properties,
    },
    required: [...parameters.filter((parameter) => parameter.required).map(({ name }) => name), ...required],
  };
}

function getResponseSchema({ responses }) {
  return getContentSchema(responses[200]);
}

function listOperations({ paths }) {
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      route: `${method} ${path}`,
    })),
  );
}

/** Returns the fields of all operations by name, such as `get /me.user.email`. */
function indexFields(operations, getSchema) {
  const fieldsByName = new Map();
  for (const operation of operations) {
    for (const field of listFields(getSchema(operation), { name: operation.route })) {
      const { types = [], enumValues = [] } = fieldsByName.get(field.name) ?? {};
      fieldsByName.set(field.name, {
        ...field,
        types: union(types, field.types),
        enumValues: union(enumValues, field.enumValues),
      });
    }
  }
  return fieldsByName;
}

const releasedOperations = listOperations(JSON.parse(await readCompressedFixture('openapi.json.gz')));
let currentOperations;

/** Returns the names of the released fields that are missing, or for which `isCompatible` is false. */
function listIncompatibleFields(getSchema, isCompatible) {
  const currentFields = indexFields(currentOperations, getSchema);
  return [...indexFields(releasedOperations, getSchema)]
    .filter(
      ([name, released]) => !currentFields.has(name) || !isCompatible(released, currentFields.get(name)),
    )
    .map(([name]) => name);
}

function includesAll(values, expectedValues) {
  return difference(expectedValues, values).length === 0;
}

beforeEach(async () => {
  const server = await createTestServer();
  currentOperations = listOperations((await server.app.inject('/openapi.json')).json());
});

test('every operation of version 1 keeps its route, id, access and status codes', () => {
  const describeOperation = ({ route, operationId, description, responses }) =>
    [route, operationId, description, ...Object.keys(responses)].join(' ');

  expect(
    difference(releasedOperations.map(describeOperation), currentOperations.map(describeOperation)),
  ).toEqual([]);
});

test('every response field of version 1 is still sent, with no new type', () => {
  const fieldNames = listIncompatibleFields(
    getResponseSchema,
    (released, current) =>
      includesAll(released.types, current.types) && (current.isRequired || !released.isRequired),
  );

  expect(fieldNames).toEqual([]);
});

test('every request field of version 1 still accepts its types and enum values', () => {
  const fieldNames = listIncompatibleFields(
    getRequestSchema,
    (released, current) =>
      includesAll(current.types, released.types) && includesAll(current.enumValues, released.enumValues),
  );

  expect(fieldNames).toEqual([]);
});

test('no request of version 1 has a new required field', () => {
  const releasedFields = indexFields(releasedOperations, getRequestSchema);

  const newRequiredFields = [...indexFields(currentOperations, getRequestSchema).values()]
    .filter(({ parentName, isRequired }) => isRequired && releasedFields.has(parentName))
    .filter(({ name }) => !releasedFields.get(name)?.isRequired);

  expect(newRequiredFields).toEqual([]);
});
