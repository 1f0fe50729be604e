import { useController } from 'react-hook-form';
import { tw } from '../../constants/theme';
import Field from './Field';
import Input from './Input';

export default function TextField({ form, name, label, hint, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        style={[inputProps.multiline && tw`min-h-24 align-top`, style]}
      />
    </Field>
  );
}
