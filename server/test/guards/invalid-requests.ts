import fc from 'fast-check';
import { createImage, PHOTO } from '../support/heroes.ts';
import { resolveSchema, type Operation, type OperationRequest } from '../support/openapi.ts';
import { PROPERTY_OPTIONS } from '../support/properties.ts';

// Derives invalid requests from a valid one, by replacing one field that the schema describes.

export interface InvalidRequest {
  description: string;
  request: OperationRequest;
}

function generateSamples<Value>(arbitrary: fc.Arbitrary<Value>): Value[] {
  return fc.sample(arbitrary, { seed: PROPERTY_OPTIONS.seed, numRuns: 3 });
}

const NESTING_DEPTH = 20_000;
const DEEP_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

const RANDOM_TEXTS = generateSamples(fc.string({ unit: 'grapheme', minLength: 8 }));

/** Invalid in every text field. */
const INVALID_TEXTS = ['x'.repeat(5000), ...RANDOM_TEXTS.map((text) => `${text}\0`)];

/** For fields that have a format, a pattern, an enumeration or a range. */
const MALFORMED_TEXTS = [
  ...RANDOM_TEXTS,
  "' OR 1=1 --",
  '-1',
  '1e999',
  '2026-02-30',
  '0000-01-01',
  '00000000-0000-4000-8000-00000000000',
];

const INVALID_CURSORS = [
  '2026-06-11T10:00:00.000Z',
  '2026-06-11T10:00:00.000Z not-an-id',
  '2026-02-30T10:00:00.000Z 00000000-0000-4000-8000-000000000000',
  '0000-01-01T00:00:00.000Z 00000000-0000-4000-8000-000000000000',
].map((text) => Buffer.from(text).toString('base64url'));

const INVALID_IMAGES = [
  Buffer.alloc(0),
  PHOTO.subarray(0, 100),
  PHOTO.subarray(0, -20),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  await createImage().gif().toBuffer(),
  ...generateSamples(fc.uint8Array({ minLength: 64 })).map((bytes) => Buffer.from(bytes)),
  ...generateSamples(fc.uint8Array()).map((bytes) => Buffer.concat([PHOTO.subarray(0, 4), bytes])),
];

/** JSON source text, which can express what JSON.stringify cannot, such as 1e999. */
const JSON_BY_TYPE = {
  null: ['null'],
  boolean: ['true'],
  number: ['7', '1e999'],
  string: ['"7"'],
  array: ['[[]]', DEEP_ARRAY_JSON],
  object: ['{"__proto__":{"length":1e9}}'],
};

/** Returns the schema of a field's values other than null, and whether it also accepts null. */
function splitNullable(reference) {
  const schema = resolveSchema(reference);
  const options = schema.anyOf ?? [schema.type].flat().map((type) => ({ ...schema, type }));
  const isNullable = options.some(({ type }) => type === 'null');
  return { schema: resolveSchema(options.find(({ type }) => type !== 'null')), isNullable };
}

function listInvalidTexts(schema): string[] {
  const isFreeText = schema.type === 'string' && !(schema.format ?? schema.enum ?? schema.pattern);
  const hasOnlyPattern = schema.pattern && !schema.format;
  const malformedTexts = MALFORMED_TEXTS.filter(
    (text) => !(hasOnlyPattern && new RegExp(schema.pattern).test(text)),
  );
  return isFreeText ? INVALID_TEXTS : [...INVALID_TEXTS, ...malformedTexts];
}

/** Returns JSON texts that differ from the valid `value` in one invalid field, by that field. */
function listInvalidJson(reference, value, path = 'body'): { path: string; json: string }[] {
  const { schema, isNullable } = splitNullable(reference);
  const type = schema.type === 'integer' ? 'number' : schema.type;
  const texts = Object.entries(JSON_BY_TYPE)
    .filter(([jsonType]) => jsonType !== type && !(jsonType === 'null' && isNullable))
    .flatMap(([, jsonTexts]) => jsonTexts);
  if (type === 'number')
    texts.push('1e999', '1e308', '-1e308', '9223372036854775808', '2147483648');
  if (schema.type === 'integer') texts.push('1.5', '0');
  if (type === 'string') {
    texts.push(
      ...[...listInvalidTexts(schema), 'ab\ud800cdefgh'].map((text) => JSON.stringify(text)),
    );
  }
  const variants = texts.map((json) => ({ path, json }));

  if (type === 'array') {
    for (const item of listInvalidJson(schema.items, value[0], `${path}.0`)) {
      variants.push({ path: item.path, json: `[${item.json}]` });
    }
  }
  for (const [name, fieldSchema] of Object.entries(schema.properties ?? {})) {
    const jsonWithoutField = JSON.stringify({ ...value, [name]: undefined });
    const jsonWithMarker = JSON.stringify({ ...value, [name]: 'MARKER' });
    if (schema.required.includes(name)) variants.push({ path, json: jsonWithoutField });
    for (const field of listInvalidJson(fieldSchema, value[name], `${path}.${name}`)) {
      const json = jsonWithMarker.replace('"MARKER"', () => field.json);
      variants.push({ path: field.path, json });
    }
  }
  return variants;
}

function listInvalidParameters(parameter, valid: OperationRequest): OperationRequest[] {
  const { name } = parameter;
  const texts = listInvalidTexts(splitNullable(parameter.schema).schema);
  switch (parameter.in) {
    case 'path':
      return [...texts.map(encodeURIComponent), '%E0%A4%A'].map((id) => ({ id }));
    case 'header':
      return ['two words', 'é', 'x'.repeat(5000)].map((text) => ({ headers: { [name]: text } }));
    default:
      return [...texts, ...(name === 'cursor' ? INVALID_CURSORS : []), ['1', '2']].map((value) => ({
        query: { ...valid.query, [name]: value },
      }));
  }
}

function listInvalidForms(schema, valid: OperationRequest): OperationRequest[] {
  const forms = Object.entries(resolveSchema(schema).properties).flatMap(([name, field]) => {
    const values =
      field.format === 'binary' ? [...INVALID_IMAGES, 'text'] : listInvalidTexts(field);
    return [
      ...[...values, undefined].map((value) => ({ [name]: value })),
      { [name]: undefined, [`${name}[4294967294]`]: '1' },
    ];
  });
  return forms.map((form) => ({ form: { ...valid.form, ...form } }));
}

function listUnreadableBodies(valid: OperationRequest): OperationRequest[] {
  const headerSets = [
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=latin9' },
    { 'Content-Type': 'multipart/form-data' },
    { 'Content-Type': 'multipart/form-data; boundary=absent' },
    { 'Content-Encoding': 'gzip' },
  ];
  const json = JSON.stringify(valid.body ?? {});
  return [
    ...headerSets.map((headers) => ({ headers, body: json, form: {} })),
    ...['', json.slice(0, -1)].map((body) => ({ body, form: {} })),
  ];
}

export function listInvalidRequests(
  operation: Operation,
  valid: OperationRequest,
): InvalidRequest[] {
  const invalidRequests: InvalidRequest[] = [];
  function addRequests(fieldName: string, changes: OperationRequest[]): void {
    for (const change of changes) {
      const description = `${operation.operationId} ${fieldName} ${JSON.stringify(change)}`;
      invalidRequests.push({
        description: description.slice(0, 400),
        request: { ...valid, ...change },
      });
    }
  }

  for (const parameter of operation.parameters ?? []) {
    addRequests(parameter.name, listInvalidParameters(parameter, valid));
  }
  const content = operation.requestBody?.content;
  if (content) addRequests('body', listUnreadableBodies(valid));
  if (content?.['multipart/form-data']) {
    addRequests('form', listInvalidForms(content['multipart/form-data'].schema, valid));
  }
  if (content?.['application/json']) {
    for (const { path, json } of listInvalidJson(content['application/json'].schema, valid.body)) {
      addRequests(path, [{ body: json }]);
    }
  }
  return invalidRequests;
}
