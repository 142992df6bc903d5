// Derives test inputs from the app's schemas, so that a new field is covered without a new test.

import fc from 'fast-check';
import { z } from 'zod';

import { ENTITIES } from '../../../../src/domain/records/entities';

function getJsonSchema(entity) {
  return z.toJSONSchema(ENTITIES[entity].schema);
}

function createStringArbitrary({ pattern, minLength, maxLength }) {
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'binary', minLength, maxLength, size: 'max' });
}

function createArbitrary(node) {
  if (node.anyOf) return fc.oneof(...node.anyOf.map(createArbitrary));
  if ('const' in node) return fc.constant(node.const);
  if (node.enum) return fc.constantFrom(...node.enum);
  switch (node.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min: node.minimum, max: node.maximum });
    case 'number':
      return fc.double({
        min: node.minimum ?? node.exclusiveMinimum,
        max: node.maximum,
        noNaN: true,
      });
    case 'string':
      return createStringArbitrary(node);
    case 'array':
      return fc.array(createArbitrary(node.items), {
        minLength: node.minItems,
        maxLength: node.maxItems,
      });
    case 'object': {
      const fields = Object.entries(node.properties).map(([name, field]) => [
        name,
        createArbitrary(field),
      ]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    default:
      throw new Error(`Unsupported JSON Schema node: ${JSON.stringify(node)}`);
  }
}

/** Generates records whose fields are each valid. The schema's refinements may still fail. */
export function createRecordArbitrary(entity) {
  return createArbitrary(getJsonSchema(entity));
}

/** The rules check short lists index by index, and long ones as a whole or by the last element. */
function selectIndexes(list) {
  return list.length <= 8 ? [...list.keys()] : [list.length - 1];
}

function listNestedFields(schemaNode, value, path) {
  const node = schemaNode.anyOf?.[0] ?? schemaNode;
  const children =
    node.type === 'array'
      ? selectIndexes(value).map((index) => [index, node.items])
      : Object.entries(node.properties ?? {});
  const descendants = children.flatMap(([key, child]) =>
    listNestedFields(child, value[key], [...path, key]),
  );
  return [{ path, node, value }, ...descendants];
}

/** Lists every field of `record`, nested ones included, with its JSON Schema node. */
export function listFields(entity, record) {
  return listNestedFields(getJsonSchema(entity), record, []).slice(1);
}

/** Returns a copy of `record` with the value at `path` replaced. `undefined` removes the field. */
export function replaceField(record, path, value) {
  const copy = JSON.parse(JSON.stringify(record));
  const parent = path.slice(0, -1).reduce((container, key) => container[key], copy);
  if (value === undefined) delete parent[path.at(-1)];
  else parent[path.at(-1)] = value;
  return copy;
}
