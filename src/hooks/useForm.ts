import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import * as v from 'valibot';

interface FormOptions<Values, Parsed> {
  /** Built from the contract's fields, so the form and the server agree. */
  schema: v.GenericSchema<unknown, Parsed>;
  initialValues: Values;
  onSubmit(parsed: Parsed): unknown;
  /** Hears of each edit, for a form that keeps a draft. */
  onEdit?(edit: Partial<Values>): void;
}

export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/** Formik on a valibot schema. Messages appear at the first submit, and then follow the typing. */
export function useForm<Values extends FormikValues, Parsed>(options: FormOptions<Values, Parsed>) {
  const { schema, initialValues, onSubmit, onEdit } = options;
  const [error, setError] = useState<unknown>(null);
  const [showsMessages, setShowsMessages] = useState(false);
  const formik = useFormik({
    initialValues,
    // Validating draws the form a second time for each key.
    validateOnChange: showsMessages,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const issue of v.safeParse(schema, values, { abortPipeEarly: true }).issues ?? []) {
        errors[String(issue.path?.[0].key)] ??= issue.message;
      }
      return errors;
    },
    async onSubmit(values) {
      setError(null);
      try {
        await onSubmit(v.parse(schema, values));
      } catch (failure) {
        setError(failure);
      }
    },
  });

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    /** Whether any field is showing a message. */
    hasFaults: !formik.isValid,
    /** What the last submit threw. */
    error,
    submit() {
      setShowsMessages(true);
      if (!formik.isSubmitting) formik.submitForm();
    },
    field: <Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]> => ({
      value: formik.values[name],
      onChange(value) {
        const edit: Partial<Values> = {};
        edit[name] = value;
        formik.setFieldValue(name, value);
        onEdit?.(edit);
      },
      error: formik.getFieldMeta(name).error,
    }),
  };
}
