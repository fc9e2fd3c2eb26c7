import { View } from 'react-native';
import BottomSheet from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';

/** Selects one of `options`, each `{value, label, description?, icon?}`. */
export default function OptionSheet({ title, options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet title={title} onClose={onClose} {...sheetProps}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              icon={option.icon}
              label={option.label}
              description={option.description}
              color={isSelected ? 'action' : 'text'}
              trailing={isSelected && <Icon name="check" color="action" />}
              onPress={() => selectOption(option)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
