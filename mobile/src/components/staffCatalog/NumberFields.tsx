import type { FormikValues } from 'formik';
import type { ComponentProps } from 'react';

import { FormTextField } from '../ui';

type NumberFieldProps<Values extends FormikValues> = ComponentProps<typeof FormTextField<Values>>;

export function FormQtyField<Values extends FormikValues>(props: NumberFieldProps<Values>) {
  return <FormTextField keyboardType="decimal-pad" returnKeyType="done" selectTextOnFocus {...props} />;
}

export function FormPriceField<Values extends FormikValues>(props: NumberFieldProps<Values>) {
  return <FormQtyField prefix="RM" {...props} />;
}
