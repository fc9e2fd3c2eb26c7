import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A `TextField` bound to the react-hook-form field `name`. */
export default function FormTextField({ control, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
