import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { validateValue } from '@wrenchbook/domain/schemas/validateValue.js';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../useAsyncAction.js';
import { useToast } from '../useToast.js';

function findErrors(schemas, values, t) {
  const errors = {};
  for (const [path, schema] of Object.entries(schemas)) {
    try {
      validateValue(schema, getIn(values, path) ?? null, path);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errors[path] = translateError(t, error);
    }
  }
  return errors;
}

/**
 * Formik with the domain's yup schemas. `schemas` maps each field's path to its schema, or is a function of the
 * values that returns that map. When `onSubmit` throws an error that names one of the fields, it shows under that field.
 * Bind an input with `<TextField {...form.getField('name')} />`.
 */
export function useForm({ initialValues, schemas, onSubmit }) {
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  const [startValues] = useState(initialValues);
  const submittedValuesRef = useRef(null);
  const getSchemas = (values) => (typeof schemas === 'function' ? schemas(values) : schemas);

  async function handleSubmit(values, { setErrors }) {
    submittedValuesRef.current = values;
    try {
      await onSubmit(values);
    } catch (error) {
      submittedValuesRef.current = null;
      if (!(error.field in getSchemas(values))) throw error;
      setErrors({ [error.field]: translateError(t, error) });
      showErrorMessage(t('form.checkFields'));
    }
  }

  const validate = (values) => findErrors(getSchemas(values), values, t);
  const formik = useFormik({ initialValues: startValues, validate, validateOnBlur: false, onSubmit: handleSubmit });

  const [submit, isSubmitting] = useAsyncAction(async () => {
    if (Object.keys(validate(formik.values)).length > 0) showErrorMessage(t('form.checkFields'));
    await formik.submitForm();
  });

  function getField(path) {
    return {
      label: t(`terms:field.${path}`, { defaultValue: '' }),
      value: getIn(formik.values, path),
      onChange: (value) => formik.setFieldValue(path, value),
      error: formik.submitCount > 0 ? formik.errors[path] : undefined,
    };
  }

  return {
    values: formik.values,
    getField,
    setValues: (values) => formik.setValues((currentValues) => ({ ...currentValues, ...values })),
    submit,
    isSubmitting,
    isDirty: formik.dirty,
    hasUnsavedChanges: () => formik.dirty && submittedValuesRef.current !== formik.values,
  };
}
