/** Returns the user's message for any error. `t` is an i18next function with the `errors` namespace loaded. */
export function translateError(t, error) {
  if (error.code === 'validation_failed' && error.details?.rule) {
    const { rule, min, max } = error.details;
    return t([`errors:rule.${rule}`, 'errors:rule.invalid'], { min, max });
  }
  return t([`errors:code.${error.code}`, 'errors:code.internal_error']);
}

/** Like `translateError`, after the label of the error's field, for messages that are not shown under that field. */
export function translateErrorWithField(t, error) {
  const fieldName = error.field?.split(/[.[]/)[0];
  const label = fieldName && t(`terms:field.${fieldName}`, { defaultValue: '' });
  return label ? `${label}: ${translateError(t, error)}` : translateError(t, error);
}
