import { randomUUID } from 'node:crypto';

type Path = (string | number)[];

/** A value that a JSON schema accepts, with every optional field. `known` gives values by field name. */
export function sampleOf(
  schema,
  document,
  known: Record<string, unknown>,
  name = '',
): unknown {
  const sample = (part, partName = name) =>
    sampleOf(part, document, known, partName);
  if (name in known) return known[name];
  if (schema.$ref)
    return sample(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const [choice] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (choice) return sample(choice);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;

  switch (schema.format ?? [schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, part]) => [
          key,
          sample(part, key),
        ]),
      );
    case 'array':
      return [sample(schema.items, '')];
    case 'integer':
    case 'number':
      return 1;
    case 'boolean':
      return false;
    case 'uuid':
      return randomUUID();
    case 'date-time':
      return new Date().toISOString();
    default:
      return 'leeks';
  }
}

/** The path to every value within a sample. */
export const pathsIn = (value: unknown): Path[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...pathsIn(child).map(path => [key, ...path]),
      ])
    : [];

export function withValueAt(sample, [key, ...rest]: Path, value: unknown) {
  const copy = Array.isArray(sample) ? [...sample] : { ...sample };
  copy[key] = rest.length > 0 ? withValueAt(sample[key], rest, value) : value;
  return copy;
}
