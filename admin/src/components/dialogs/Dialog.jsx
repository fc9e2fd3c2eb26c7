import { clsx } from 'clsx';
import { XIcon } from 'lucide-react';
import { useEffect, useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import ScrollArea from '../ScrollArea';
import { moveToastsToTop } from '../Toasts';

const SIZE_CLASSES = { small: 'max-w-md', medium: 'max-w-2xl', large: 'max-w-4xl', wide: 'max-w-6xl' };

/** Returns the mounted dialogs, oldest first. */
function listDialogs() {
  return [...document.querySelectorAll('dialog')];
}

/** Returns whether Escape would cancel an IME composition, clear a search field, or close a popover or a select. */
function isEscapeForControl({ isComposing, target }) {
  const hasSearchText = target.type === 'search' && target.value !== '';
  // `:is` ignores a selector that the browser does not support.
  return isComposing || hasSearchText || document.querySelector(':is(:popover-open, select:open)') !== null;
}

/** Reopens all mounted dialogs, oldest first, because `showModal` puts a dialog above those that are open. */
function reopenDialogs() {
  const dialogs = listDialogs();
  for (const dialog of dialogs.toReversed()) dialog.close();
  for (const dialog of dialogs) dialog.showModal();
  moveToastsToTop();
}

/**
 * A modal that is open while it is mounted. It traps the focus and restores it afterwards.
 * Without `onClose`, or while `isBusy`, it cannot be dismissed.
 */
export default function Dialog({ title, description, size = 'medium', footer, isBusy, onClose, children }) {
  const { t } = useTranslation();
  const dialogRef = useRef(null);
  const id = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    const opener = document.activeElement;
    dialog.showModal();
    dialog.querySelector('input.input:read-write')?.focus();
    moveToastsToTop();
    return () => {
      dialog.close();
      // The browser forgets `opener` when the dialog is reopened.
      opener.focus({ preventScroll: true });
      moveToastsToTop();
    };
  }, []);

  // One event can reach several dialogs, and closing a lower one would discard the text of those above it.
  function dismissIfTopmost(closeEvent) {
    if (dialogRef.current !== listDialogs().at(-1)) return;
    closeEvent.preventDefault();
    if (!isBusy && !closeEvent.repeat) onClose?.();
  }

  // A prevented `keydown` sends no `cancel`, which cannot be prevented twice in a row.
  const handleKeyDown = useEffectEvent((keyEvent) => {
    if (keyEvent.key !== 'Escape' || keyEvent.defaultPrevented || isEscapeForControl(keyEvent)) return;
    dismissIfTopmost(keyEvent);
  });

  // The focus is outside the dialog after its focused control was removed.
  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);

  // Android's Back gesture sends `cancel`. So do a nested dialog and a dismissed file picker.
  function handleCancel(cancelEvent) {
    if (cancelEvent.target === dialogRef.current) dismissIfTopmost(cancelEvent);
  }

  // Browsers ignore `preventDefault` on a repeated `cancel`, which would hide a dialog that is still mounted.
  function handleClose() {
    if (dialogRef.current?.open === false) reopenDialogs();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-description`}
      onCancel={handleCancel}
      onClose={handleClose}
      className={clsx(
        'm-auto max-h-[calc(100dvh-2rem)] w-[calc(100%-1.5rem)] flex-col rounded-[1.25rem] border bg-surface text-text shadow-2xl backdrop:bg-black/50 open:flex',
        SIZE_CLASSES[size],
      )}
    >
      <header className="flex flex-wrap items-start gap-x-3 p-5 sm:px-6">
        <h2 id={`${id}-title`} className="flex-1 text-[1.375rem] leading-snug">
          {title}
        </h2>
        {onClose && (
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            className="-my-1.5 -mr-2"
            disabled={isBusy}
            onClick={onClose}
          />
        )}
        <p id={`${id}-description`} className="mt-1 w-full leading-relaxed wrap-anywhere text-text-secondary">
          {description}
        </p>
      </header>
      <ScrollArea label={title}>
        <div className="space-y-4 px-5 pt-1 pb-6 empty:hidden sm:px-6">{children}</div>
      </ScrollArea>
      {footer && (
        <footer className="flex flex-wrap items-center justify-end gap-x-2 gap-y-4 border-t px-5 py-4 empty:hidden sm:px-6">
          {footer}
        </footer>
      )}
    </dialog>,
    document.body,
  );
}
