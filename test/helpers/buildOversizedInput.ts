const OVERSIZED_LENGTH = 100_000;

/** A value of the JSON Schema's shape in which every free-form string is too long. */
export function buildOversizedInput(schema): unknown {
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? [];
  if (firstVariant) return buildOversizedInput(firstVariant);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(buildOversizedInput));
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          buildOversizedInput(property),
        ]),
      );
    case 'array':
      return [buildOversizedInput(schema.items)];
    case 'string':
      return 'a'.repeat(OVERSIZED_LENGTH);
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    default:
      return null;
  }
}
