import { useState } from 'react';
import { Keyboard } from 'react-native';
import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that opens an `OptionSheet`. While `value` is null it shows `title` and is not highlighted. */
export default function SelectChip({ title, options, value, onChange, isFloating = false, ...chipProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = value === null ? undefined : options.find((option) => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        aria-label={selectedOption ? `${title}: ${selectedOption.label}` : title}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedOption) && !isFloating}
        isFloating={isFloating}
        onPress={openSheet}
        {...chipProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
