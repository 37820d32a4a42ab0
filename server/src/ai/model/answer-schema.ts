import { z } from 'zod';

export type AnswerSchema = z.core.JSONSchema.JSONSchema;

// A grammar spells a bound out item by item.
const LARGEST_SENT_BOUND = 20;

/**
 * The JSON Schema that constrains the model. Long bounds make llama-server
 * drop the whole grammar silently, and patterns crash Ollama's runner, so
 * those are left to our own validation.
 */
export function toAnswerSchema(schema: z.ZodType): AnswerSchema {
  const { $schema, ...answerSchema } = z.toJSONSchema(schema, {
    override({ jsonSchema: node }) {
      delete node.maxLength;
      delete node.pattern;
      delete node.format;
      delete node.default;
      if ((node.maxItems ?? 0) > LARGEST_SENT_BOUND) delete node.maxItems;
    },
  });
  return answerSchema;
}

/** The schema in few tokens, for the prompt: no server shows it to the model. */
export function outline(schema: AnswerSchema): string {
  const shape = shapeOf(schema);
  return schema.description ? `${shape} /* ${schema.description} */` : shape;
}

function shapeOf(schema: AnswerSchema): string {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.map(outline).join(' | ');

  const values = 'const' in schema ? [schema.const] : schema.enum;
  if (values) return values.map(value => JSON.stringify(value)).join(' | ');

  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(
      ([name, field]) => `"${name}": ${outline(field as AnswerSchema)}`,
    );
    return `{${fields.join(', ')}}`;
  }
  if (schema.items) return `[${outline(schema.items as AnswerSchema)}, ...]`;
  return [schema.type].flat().join(' | ');
}
