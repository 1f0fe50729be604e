import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import Field from './Field';
import Input from './Input';

/** The keyboard's return key moves to `nextField`. `accessory` is a control at the input's right edge. */
export default function TextField({
  form,
  name,
  label,
  hint,
  nextField,
  accessory,
  style,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const nextFieldProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={tw`justify-center`}>
        <Input
          {...nextFieldProps}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={Boolean(error)}
          style={[inputProps.multiline && tw`min-h-24 align-top`, accessory && tw`pr-13`, style]}
        />
        {accessory && <View style={tw`absolute right-1`}>{accessory}</View>}
      </View>
    </Field>
  );
}
