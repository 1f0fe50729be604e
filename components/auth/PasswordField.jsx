import { TextField } from '../ui';

export default function PasswordField({ form, ...fieldProps }) {
  return (
    <TextField
      form={form}
      name="password"
      label="Password"
      secureTextEntry
      autoCapitalize="none"
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
