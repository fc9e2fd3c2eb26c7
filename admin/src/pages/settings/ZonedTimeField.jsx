import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../components/forms/Field';

export default function ZonedTimeField(props) {
  const timeZone = useWatch({ name: 'timeZone' });
  const { t } = useTranslation();
  const inputRef = useRef(null);
  // A partly filled date and time input has an empty value, which would silently clear the setting.
  const validateTime = () => !inputRef.current?.validity.badInput || t('validation.incompleteTime');
  return (
    <Field
      type="datetime-local"
      max="2999-12-31T23:59"
      hint={timeZone}
      rules={{ validate: validateTime }}
      onFocus={({ target }) => {
        inputRef.current = target;
      }}
      {...props}
    />
  );
}
