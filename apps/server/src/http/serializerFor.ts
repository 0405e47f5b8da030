import fastJson from 'fast-json-stringify';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** fast-json-stringify validates a value to pick a union's branch, which is slow and can fail. */
function avoidValidation(_key: string, schema: JsonSchema | null): JsonSchema | null {
  if (schema?.type === 'string' && !schema.const && !schema.enum) return { type: 'string' };
  // A list of strings has no field to hide, and with no schema it is written in one call.
  if ((schema?.items as JsonSchema | undefined)?.type === 'string') return {};
  if (schema?.additionalProperties === false) delete schema.additionalProperties;
  const [value, other] = schema?.anyOf?.length === 2 ? schema.anyOf : [];
  return value?.type && other?.type === 'null' && !value.const && !value.enum
    ? { ...value, nullable: true }
    : schema;
}

/** Writes only the fields that `schema` names, so that a new column cannot reach a caller. */
export function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  let serialize: ((answer: unknown) => string) | undefined;
  const describe = (): string => JSON.stringify(z.toJSONSchema(schema, { target: 'draft-7' }));
  // Compiled on first use, which keeps the server's start quick.
  return (answer) => (serialize ??= fastJson(JSON.parse(describe(), avoidValidation)))(answer);
}
