import { getIn, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { TextInputHandle } from './BareTextInput';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { getFieldError, type Form } from './useForm';

interface FormBinding<Values extends FormikValues> {
  // A prop and not Formik's context, which a sheet's portal would lose.
  form: Form<Values>;
  name: (keyof Values & string) | `${keyof Values & string}.${string}`;
}

/** Takes the focus, and so scrolls into view, when it is the first invalid field of a rejected submission. */
export function FormTextField<Values extends FormikValues>({
  form,
  name,
  ref,
  onChangeText,
  ...fieldProps
}: FormBinding<Values> & Omit<TextFieldProps, 'value' | 'onBlur'>) {
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(ref, () => inputRef.current);
  const value: string = getIn(form.values, name) ?? '';
  const error = getFieldError(form, name);

  const focusIfFirstInvalid = useEffectEvent(() => {
    if (error !== undefined && Object.keys(form.errors)[0] === name.split('.')[0]) inputRef.current?.focus();
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) focusIfFirstInvalid();
  }, [form.submitCount, form.isSubmitting]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      error={error}
      onChangeText={(text) => {
        void form.setFieldValue(name, text);
        onChangeText?.(text);
      }}
      // An empty field reports its error on submission, so that leaving it does not move the layout under a tap.
      onBlur={() => value !== '' && void form.setFieldTouched(name, true, false)}
      {...fieldProps}
    />
  );
}

export function FormSelectField<Values extends FormikValues, Value extends string>({
  form,
  name,
  ...fieldProps
}: FormBinding<Values> & Omit<SelectFieldProps<Value>, 'value' | 'onChange'>) {
  return (
    <SelectField
      value={getIn(form.values, name) ?? null}
      error={getFieldError(form, name)}
      onChange={(value) => void form.setFieldValue(name, value)}
      {...fieldProps}
    />
  );
}
