import { useField } from 'formik';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value'> {
  /** Key of a string value in the enclosing Formik form. */
  name: string;
  /** Shows the validation error from the first character, not only after a blur or submit. */
  showsErrorWhileTyping?: boolean;
}

/** An `error` prop, such as one from the server, takes precedence over the validation error. */
export function FormTextField({
  name,
  showsErrorWhileTyping = false,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps) {
  const [{ value }, meta, { setValue, setTouched }] = useField<string>(name);
  const isErrorVisible = meta.touched || (showsErrorWhileTyping && value !== '');

  return (
    <TextField
      {...fieldProps}
      value={value}
      error={error ?? (isErrorVisible ? meta.error : undefined)}
      onChangeText={(text) => {
        void setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        // Validating again would erase an error that the submit handler set on an unchanged value.
        void setTouched(true, meta.error === undefined);
        onBlur?.(event);
      }}
    />
  );
}
