import { DayPicker } from '@daypicker/react';
import { enGB, ja } from '@daypicker/react/locale';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { CalendarDaysIcon, ChevronLeftIcon, ChevronRightIcon } from 'lucide-react';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';

const LOCALES = { en: enGB, ja };
const CLASS_NAMES = {
  months: 'relative',
  month_caption: 'flex h-10 items-center px-2.5 font-display text-base font-semibold',
  nav: 'absolute top-0 right-0 flex',
  button_previous: 'icon-button',
  button_next: 'icon-button',
  weekday: 'caption h-9 font-semibold',
  day: 'group p-0 font-medium data-outside:font-light data-outside:text-text-secondary',
  day_button:
    'size-10 rounded-full font-display ring-action outline-offset-1 ring-inset group-data-selected:bg-action group-data-selected:font-bold group-data-selected:text-on-action group-data-today:ring-1 not-group-data-selected:hover:bg-tint not-group-data-selected:hover:text-action max-[22rem]:size-9',
};

function parseDay(date) {
  return date ? parseISO(date) : undefined;
}

function Chevron({ orientation }) {
  return orientation === 'left' ? <ChevronLeftIcon size={18} /> : <ChevronRightIcon size={18} />;
}

/**
 * Opens a calendar in a popover. It shows the month of `date`, else of `fallbackDate`. Dates are `YYYY-MM-DD`.
 * The browser anchors the popover to the button, dismisses it and restores the focus.
 */
export default function CalendarButton({ label, date, fallbackDate, className, onSelect }) {
  const { i18n } = useTranslation();
  const popoverId = useId();
  const popoverRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day) {
    popoverRef.current.hidePopover();
    onSelect(formatISO(day, { representation: 'date' }));
  }

  return (
    <>
      <IconButton
        icon={CalendarDaysIcon}
        label={label}
        aria-haspopup="dialog"
        popoverTarget={popoverId}
        className={className}
      />
      <div
        ref={popoverRef}
        id={popoverId}
        popover="auto"
        role="dialog"
        aria-label={label}
        onToggle={({ newState }) => setIsOpen(newState === 'open')}
        className="popover p-2 empty:invisible"
      >
        {isOpen && (
          <DayPicker
            mode="single"
            required
            autoFocus
            fixedWeeks
            showOutsideDays
            locale={LOCALES[i18n.language]}
            selected={parseDay(date)}
            defaultMonth={parseDay(date ?? fallbackDate)}
            classNames={CLASS_NAMES}
            components={{ Chevron }}
            onSelect={selectDay}
          />
        )}
      </div>
    </>
  );
}
