import { useFormContext } from 'react-hook-form';
import Checkbox from './Checkbox';

export default function CheckboxField({ name, ...props }) {
  const { register } = useFormContext();
  return <Checkbox {...register(name)} {...props} />;
}
