import { useState } from 'react';
import { IconButton, TextField } from '../ui';

export default function PasswordField({ form, ...fieldProps }) {
  const [isMasked, setIsMasked] = useState(true);
  return (
    <TextField
      form={form}
      name="password"
      label="Password"
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      accessory={
        <IconButton
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={isMasked ? 'Show password' : 'Hide password'}
          variant="plain"
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...fieldProps}
    />
  );
}
