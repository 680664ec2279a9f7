import { z } from 'zod';

interface VersionedJson<Value> {
  serializeValue(value: Value): string;
  /** Returns null when text is absent, malformed, or of another schemaVersion. */
  parseValue(text: string | null): Value | null;
}

/** The format of everything that the app stores: `{ schemaVersion, value }`. */
export function createVersionedJson<Value>(
  schemaVersion: number,
  schema: z.ZodType<Value>,
): VersionedJson<Value> {
  const envelopeSchema = z.object({ schemaVersion: z.literal(schemaVersion), value: z.unknown() });
  return {
    serializeValue: (value) => JSON.stringify({ schemaVersion, value }),
    parseValue(text) {
      if (text === null) return null;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      } catch {
        return null;
      }
    },
  };
}
