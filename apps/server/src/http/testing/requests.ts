// Requests made up from the OpenAPI document, so that a new route is tried without being listed anywhere.
import { RULE_ID_PATTERN } from '../../records/pay/schemas';
import { withKey } from '../../testing/client';
import type { Client } from '../../testing/client';
import { newId } from '../../database/ids';
import { startStudio } from '../../testing/studio';
import { ID_PATTERN } from '../fields';

export async function readOperations() {
  const studio = await startStudio();
  const document = await studio.nobody.get('/openapi.json').finally(() => studio.close());
  const inline = (node) =>
    JSON.parse(JSON.stringify(node), (_key, value) =>
      value?.$ref ? inline(document.components.schemas[value.$ref.split('/').at(-1)]) : value,
    );
  return Object.entries(document.paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, { description, parameters = [], requestBody }]) => {
      const objectOf = (place) => {
        const given = parameters.filter((parameter) => parameter.in === place);
        const properties = Object.fromEntries(given.map(({ name, schema }) => [name, schema]));
        return {
          type: 'object',
          properties,
          required: given.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      const body = requestBody?.content['application/json'].schema;
      const properties = { path: objectOf('path'), query: objectOf('query'), ...(body && { body }) };
      return {
        name: `${method.toUpperCase()} ${template}`,
        method,
        template,
        takesKey: parameters.some(({ name }) => name === 'Idempotency-Key'),
        access: /^Access: (\w+)/.exec(description)[1],
        frontDesk: description.endsWith('front desk'),
        schema: inline({ type: 'object', properties, required: Object.keys(properties) }),
      };
    }),
  );
}

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null');

/** Every place in a request that holds a value: the way to it (keys, and a union's branch) and its schema. */
export function fieldsOf(schema, way = [], name = '') {
  const branches = branchesOf(schema);
  if (branches) return branches.flatMap((branch, index) => fieldsOf(branch, [...way, index], name));
  const inner = schema.items
    ? fieldsOf(schema.items, [...way, '[]'], name)
    : Object.entries(schema.properties ?? {}).flatMap(([key, child]) => fieldsOf(child, [...way, key], key));
  const isId = [ID_PATTERN, RULE_ID_PATTERN].some(({ source }) => source === schema.pattern);
  return [{ way, name, schema, isId }, ...inner];
}

/** The required fields, filled from `values` by name. With `target`, that field is present and holds its value. */
export function example(schema, values, target = undefined, name = '') {
  if (target?.way.length === 0) return target.value;
  const [step, ...rest] = target?.way ?? [];
  const toward = (key) => (step === key ? { ...target, way: rest } : undefined);
  const branches = branchesOf(schema);
  if (branches) return example(branches[step ?? 0], values, toward(step ?? -1), name);
  if (!target && Array.isArray(values[name])) return values[name];
  if (schema.items) return [example(schema.items, values, toward('[]'), name)];
  if (schema.properties) {
    const present = Object.entries(schema.properties).filter(
      ([key]) => key === step || schema.required?.includes(key),
    );
    return Object.fromEntries(present.map(([key, child]) => [key, example(child, values, toward(key), key)]));
  }
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum[0];
  if (name in values) return values[name];
  if (schema.format === 'date') return '2026-09-20';
  if ([schema.type].flat().includes('boolean')) return false;
  return schema.type === 'string' ? 'Example' : Math.max(1, schema.minimum ?? 1);
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

export function send(
  client: Client,
  { method, template },
  { path, query, body },
  key = newId(),
  headers = {},
) {
  const url = template.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(asText(path[name])));
  const search = new URLSearchParams(Object.entries(query).map(([key, value]) => [key, asText(value)]));
  return client.try[method](`${url}?${search}`, body, { ...withKey(key), ...headers });
}
