import { useController } from 'react-hook-form';
import Field from './Field';

/** Binds a `{ value, onChange }` control, such as Stepper, to a form field and shows its error. */
export default function FormControl({ as: Control, form, name, heading, hint, ...controlProps }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={heading} hint={hint} error={error}>
      <Control label={heading} {...controlProps} value={value} onChange={onChange} />
    </Field>
  );
}
