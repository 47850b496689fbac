import { type FormikValues, useFormik } from 'formik';
import inRange from 'lodash-es/inRange';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { isRefusal } from '../../domain/core/refusal';
import { DOUBLE_TAP } from './useSingleTap';

interface FormOptions<Values, Parsed> {
  /** Built from the contract's fields, so the form and the server agree. */
  schema: v.GenericSchema<unknown, Parsed>;
  initialValues: Values;
  onSubmit(parsed: Parsed): unknown;
  /** Called after each edit, for a form that keeps a draft. */
  onEdit?(edit: Partial<Values>): void;
  /** Ignores edits, while the bank may already have the values. */
  isReadOnly?: boolean;
}

export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/**
 * Formik on a valibot schema. Messages appear at the first submit, and then follow the typing.
 * It submits once, however many times its button or the keyboard's Enter key is pressed.
 */
export function useForm<Values extends FormikValues, Parsed>(options: FormOptions<Values, Parsed>) {
  const { schema, initialValues, onSubmit, onEdit, isReadOnly } = options;
  const [error, setError] = useState<unknown>(null);
  const [showsMessages, setShowsMessages] = useState(false);
  // Formik's `isSubmitting` changes only at the next render, which a second press can come before.
  const lastSubmit = useRef({ isRunning: false, startedAt: 0 });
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
    async onSubmit(values, { setFieldError }) {
      setError(null);
      try {
        await onSubmit(v.parse(schema, values));
      } catch (failure) {
        const isAboutField = isRefusal(failure) && failure.field && failure.field in values;
        if (isAboutField) setFieldError(failure.field, failure.message);
        else setError(failure);
      }
    },
  });

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    /** Whether any field is showing a message. */
    hasFaults: !formik.isValid,
    /** What the last submit threw. A refusal that names one of the fields shows there instead. */
    error,
    /** Sets a value that the customer didn't type. It never changes, so an effect can use it. */
    fill: formik.setFieldValue,
    submit() {
      const { isRunning, startedAt } = lastSubmit.current;
      if (isRunning || inRange(Date.now() - startedAt, DOUBLE_TAP)) return;
      lastSubmit.current = { isRunning: true, startedAt: Date.now() };
      setShowsMessages(true);
      formik.submitForm().finally(() => {
        lastSubmit.current.isRunning = false;
      });
    },
    field: <Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]> => ({
      value: formik.values[name],
      onChange(value) {
        if (isReadOnly) return;
        const edit: Partial<Values> = {};
        edit[name] = value;
        // A submit that follows an edit is not a double tap, however soon it comes.
        lastSubmit.current.startedAt = 0;
        formik.setFieldValue(name, value);
        onEdit?.(edit);
      },
      error: formik.getFieldMeta(name).error,
    }),
  };
}
