import { useState } from 'react';
import Button from '../Button';
import IconButton from '../IconButton';

/** A button that mounts `renderDialog(closeDialog)` when pressed. With `label`, it is an icon button. */
export default function DialogButton({ renderDialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = buttonProps.label ? IconButton : Button;
  return (
    <>
      <Trigger aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
