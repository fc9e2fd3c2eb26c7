import { useWatch } from 'react-hook-form';
import DateField from '../../components/forms/DateField';

/** A date and time in the zone that the form's `timeZone` field names. */
export default function ZonedTimeField({ name, label, defaultTime }) {
  const timeZone = useWatch({ name: 'timeZone' });
  return <DateField name={name} label={label} hint={timeZone} defaultTime={defaultTime} />;
}
