import { get, useFormContext, useFormState } from 'react-hook-form';
import Select from '../Select';
import FieldFrame from './FieldFrame';

/** A labeled control of the surrounding `Form`: a select with `options`, a text area with `rows`, else an input. */
export default function Field({ name, label, hint, rules, className, ...props }) {
  const { register } = useFormContext();
  const { errors } = useFormState({ name });
  const TextControl = props.rows ? 'textarea' : 'input';
  const Control = props.options ? Select : TextControl;

  return (
    <FieldFrame label={label} hint={hint} error={get(errors, name)} className={className}>
      {(controlProps) => (
        <Control className="input" {...controlProps} {...register(name, rules)} {...props} />
      )}
    </FieldFrame>
  );
}
