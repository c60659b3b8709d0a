import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import { playHaptic } from '@/components/ui/haptics';
import { ApiError } from '@/lib/api/ApiError';

interface AuthFormOptions<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  onSubmit(values: Values): Promise<unknown>;
}

export type AuthForm<Values extends FormikValues> = ReturnType<typeof useAuthForm<Values>>;

/** A Formik form that keeps the rejection of `onSubmit` in `error` until a value changes. */
export function useAuthForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: AuthFormOptions<Values>) {
  const [failure, setFailure] = useState<{ values: Values; error: unknown }>();
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values) {
      Keyboard.dismiss();
      setFailure(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        playHaptic('error');
        setFailure({ values, error });
      }
    },
  });
  const error = failure?.values === formik.values ? failure.error : undefined;

  return {
    formik,
    error,
    fieldErrors: error instanceof ApiError ? error.fields : {},
    isValid: schema.isValidSync(formik.values),
    submitForm() {
      // The return key stays active while the submit button is busy.
      if (!formik.isSubmitting) {
        void formik.submitForm();
      }
    },
  };
}
