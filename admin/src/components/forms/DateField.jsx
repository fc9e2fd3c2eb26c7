import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateInput, parseDateInput } from '../../utils/dateInput';
import CalendarButton from './CalendarButton';
import FieldFrame from './FieldFrame';

/**
 * A date that is typed or chosen in a calendar. With `defaultTime`, it also has a time, which a chosen date keeps.
 * The form value is the result of `parseDateInput`, or else the text, which fails validation.
 * The control is a text input, because segmented date inputs take neither pasted text nor a Japanese input method.
 */
export default function DateField({ name, label, hint, isRequired, defaultTime, fallbackDate }) {
  const { t, i18n } = useTranslation();
  const hasTime = Boolean(defaultTime);
  const textKey = hasTime ? 'dateField.dateTime' : 'dateField.date';
  const parseText = (text) => parseDateInput(text, { hasTime });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    name,
    rules: {
      required: isRequired && t('validation.required'),
      validate: (text) => text === '' || parseText(text) !== null || t(`${textKey}.invalid`),
    },
  });
  // Typed text is formatted only on blur, so that the caret stays where it is.
  const [typedText, setTypedText] = useState(null);
  const [date, time = defaultTime] = parseText(value)?.split('T') ?? [];

  function handleChange({ target }) {
    setTypedText(target.value);
    onChange(parseText(target.value) ?? target.value.trim());
  }

  function selectDate(newDate) {
    setTypedText(null);
    onChange(hasTime ? `${newDate}T${time}` : newDate);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {(controlProps) => (
        <div className="relative">
          <input
            {...controlProps}
            ref={ref}
            required={isRequired}
            autoComplete="off"
            placeholder={t(`${textKey}.placeholder`)}
            value={typedText ?? (date ? formatDateInput(value, i18n.language) : value)}
            onChange={handleChange}
            onBlur={() => setTypedText(null)}
            className="input pr-11"
          />
          <CalendarButton
            label={t('dateField.calendar', { label })}
            date={date}
            fallbackDate={fallbackDate}
            className="absolute inset-y-0 right-0.5 my-auto"
            onSelect={selectDate}
          />
        </div>
      )}
    </FieldFrame>
  );
}
