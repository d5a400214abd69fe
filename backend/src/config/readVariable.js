/** Parses `env[name]` with a yup schema. An empty value counts as unset; errors name the variable. */
export function readVariable(env, name, schema) {
  return schema
    .label(name)
    .typeError(`${name} must be a ${schema.type}`)
    .validateSync(env[name]?.trim() || undefined);
}
