import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';
import ListRow from './ListRow';

/** A button labelled `label` that runs `mutation` with `variables` after a confirmation. */
export default function DestructiveAction({
  icon = 'trash-2',
  label,
  mutation,
  variables,
  onSuccess,
  ...sheetProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    if (mutation.isError) mutation.reset();
    setIsConfirming(true);
  }

  function handleSuccess() {
    setIsConfirming(false);
    onSuccess?.();
  }

  return (
    <>
      <ListRow icon={icon} label={label} color="danger" trailing={null} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
        onClose={() => setIsConfirming(false)}
        {...sheetProps}
      />
    </>
  );
}
