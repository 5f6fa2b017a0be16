import { invalidFields } from '../errors/general.js';

/** The first message for each field of a zod error, keyed by its dotted path. */
function messagesByField(error) {
  const fields = {};
  for (const { path, message } of error.issues) fields[path.join('.')] ??= message;
  return fields;
}

/** The parsed value, or a refusal that names each field at fault. */
export function parseOrRefuse(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (!success) throw invalidFields(messagesByField(error));
  return data;
}
