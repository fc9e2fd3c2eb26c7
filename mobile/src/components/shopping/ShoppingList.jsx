import { useItemEditor } from '../../hooks/useItemEditor';
import ShoppingPanel from './ShoppingPanel';

/** The shopping panel of one circle, with its own item sheet. */
export default function ShoppingList({ eventId, participationId }) {
  const { itemSheet, openEditor } = useItemEditor(eventId);
  return (
    <>
      <ShoppingPanel eventId={eventId} participationId={participationId} onEditItem={openEditor} />
      {itemSheet}
    </>
  );
}
