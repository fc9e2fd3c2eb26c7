import { useRef } from 'react';
import { Platform, View } from 'react-native';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/** A menu of `actions`, each `{icon, label, description?, isDestructive?, disabled?, onPress}`. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const pendingActionRef = useRef(null);

  function selectAction(action) {
    onClose();
    // iOS cannot present another sheet, a picker or the share dialog until this modal is dismissed.
    if (Platform.OS === 'ios') pendingActionRef.current = action;
    else action.onPress();
  }

  function runPendingAction() {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  return (
    <BottomSheet onClose={onClose} onDismiss={runPendingAction} {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            label={action.label}
            description={action.description}
            color={action.isDestructive ? 'danger' : 'text'}
            disabled={action.disabled}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
