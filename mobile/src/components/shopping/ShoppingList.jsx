import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useIsCurrentUser } from '../../context/SessionContext';
import { useRequireSignIn } from '../../context/SignInPromptContext';
import { useCatalogProducts } from '../../hooks/useCatalog';
import { useCircleItems } from '../../hooks/useCircleItems';
import AppText from '../AppText';
import Icon from '../Icon';
import Panel from '../Panel';
import PressableScale from '../PressableScale';
import ShoppingItemRow from './ShoppingItemRow';
import ShoppingItemSheet from './ShoppingItemSheet';

/** What the user plans to buy at one circle. `children` head the panel. */
export default function ShoppingList({ eventId, participationId, children }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const items = useCircleItems(eventId, participationId);
  const products = useCatalogProducts(eventId, participationId);
  const [editor, setEditor] = useState(null);
  // After an expired session, the sheet reopens only for the user who had opened it.
  const isEditorOpen = useIsCurrentUser(editor?.userId);

  async function openEditor(item) {
    const user = await requireSignIn();
    if (user) setEditor({ item, userId: user.id });
  }

  return (
    <Panel style={styles.panel}>
      {children}
      {items.map((item) => (
        <ShoppingItemRow
          key={item.id}
          eventId={eventId}
          item={item}
          isSoldOut={products?.some((product) => product.id === item.productId && product.soldOut)}
          onEdit={() => openEditor(item)}
        />
      ))}
      <PressableScale
        style={styles.addButton}
        onPress={() => openEditor({ participationId, title: '', priceYen: 0, quantity: 1 })}
      >
        <Icon name="plus" color="action" />
        <AppText variant="label" color="action">
          {t('shopping.addItem')}
        </AppText>
      </PressableScale>
      {isEditorOpen && (
        <ShoppingItemSheet eventId={eventId} item={editor.item} onClose={() => setEditor(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xs },
  addButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
});
