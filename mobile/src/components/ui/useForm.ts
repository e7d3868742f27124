import { getIn, setIn, useFormik, type FormikErrors, type FormikHelpers, type FormikValues } from 'formik';
import type { ZodType } from 'zod';
import { useTranslation } from '../../i18n';

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>;

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: ZodType<Output>;
  /** Messages for error codes that only this form's schema gives. */
  messageByErrorCode?: Record<string, string>;
  /** Receives the schema's output. `isSubmitting` is true until it settles. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => unknown;
}

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  messageByErrorCode,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { formatIssue } = useTranslation();

  function validate(values: Values): FormikErrors<Values> {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = issue.path.join('.');
      if (getIn(errors, path) === undefined) {
        errors = setIn(errors, path, messageByErrorCode?.[issue.message] ?? formatIssue(issue));
      }
    }
    return errors;
  }

  return useFormik({
    initialValues,
    validate,
    onSubmit: async (values, helpers) => {
      await onSubmit(schema.parse(values), helpers);
    },
  });
}

/** Returns a field's error once the field has been left or the form submitted. */
export function getFieldError<Values extends FormikValues>(
  form: Form<Values>,
  name: string,
): string | undefined {
  const error: unknown = getIn(form.errors, name);
  const isShown = form.submitCount > 0 || Boolean(getIn(form.touched, name));
  return isShown && typeof error === 'string' ? error : undefined;
}
