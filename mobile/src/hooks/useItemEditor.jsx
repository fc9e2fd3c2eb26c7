import { useCallback, useState } from 'react';
import ShoppingItemSheet from '../components/shopping/ShoppingItemSheet';
import { useIsCurrentUser } from '../context/SessionContext';
import { useRequireSignIn } from '../context/SignInPromptContext';

/** `openEditor` is stable, and opens a shopping item's form. Render `itemSheet` where it outlasts the item's row. */
export function useItemEditor(eventId) {
  const requireSignIn = useRequireSignIn();
  const [editor, setEditor] = useState(null);
  // After an expired session, the sheet reopens only for the user who had opened it.
  const isEditorOpen = useIsCurrentUser(editor?.userId);

  const openEditor = useCallback(
    async (item) => {
      const user = await requireSignIn();
      if (user) setEditor({ item, userId: user.id });
    },
    [requireSignIn],
  );

  const itemSheet = isEditorOpen && (
    <ShoppingItemSheet eventId={eventId} item={editor.item} onClose={() => setEditor(null)} />
  );
  return { itemSheet, openEditor };
}
