// Makes inputs from a call's schema alone, so that tests reach calls that are not yet written.
import * as v from 'valibot';

const STRINGS = [
  '6f1c2c1e-8f0a-4b55-9a53-0c4d6a1f2b3c',
  '2026-06-01',
  '1987-05-14',
  '2025-12',
  '123456',
  'name@example.com',
  '07700 900999',
  '0306 999 0123',
  'SY8 1AA',
  '66374958',
  'FR',
  'EUR',
  '1.15',
  'BNPAFRPP',
  '1:a',
  'Plain words',
  'AAAA',
  '000123 20-29-59 63748472',
];
const NUMBERS = [100, 12, 1, 500_000];

const firstValid = (schema, candidates) =>
  candidates.find(value => v.is(schema, value)) ?? candidates[0];

/** A schema's parts by key. Of a list or a record, that is one item. */
function partsOf(schema) {
  if (schema.entries) return Object.entries(schema.entries);
  if (schema.items) return schema.items.map((item, n) => [n, item]);
  if (schema.item) return [[0, schema.item]];
  return schema.type === 'record' ? [[exampleOf(schema.key), schema.value]] : null;
}

const alternativesOf = schema =>
  schema.wrapped ? [schema.wrapped] : ['variant', 'union'].includes(schema.type) && schema.options;

const assemble = (schema, parts) =>
  Object.assign(schema.item || schema.items ? [] : {}, Object.fromEntries(parts));

/** An input whose every field is well formed. `known` gives values to try first, by field name. */
export function exampleOf(schema, known = {}, name = '') {
  const [first] = alternativesOf(schema) || [];
  if (first) return exampleOf(first, known, name);
  const parts = partsOf(schema);
  if (parts)
    return assemble(
      schema,
      parts.map(([key, part]) => [key, exampleOf(part, known, key)]),
    );
  if ('literal' in schema) return schema.literal;
  const plain =
    schema.options ?? { string: STRINGS, number: NUMBERS, boolean: [true] }[schema.type];
  return firstValid(schema, [...(name in known ? [known[name]] : []), ...plain]);
}

/** Every field at every depth, each with a way to make a whole input around a value for it. */
export function fieldsOf(schema, path = [], around = value => value) {
  const alternatives = alternativesOf(schema);
  if (alternatives) return alternatives.flatMap(option => fieldsOf(option, path, around));
  const inside = (partsOf(schema) ?? []).flatMap(([key, part]) =>
    fieldsOf(part, [...path, key], value =>
      around(Object.assign(exampleOf(schema), { [key]: value })),
    ),
  );
  return [{ path: path.join('.'), schema, around }, ...inside];
}
