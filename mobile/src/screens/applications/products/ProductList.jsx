import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import AppText from '../../../components/AppText';
import { spacing } from '../../../constants/theme';
import { useDragGesture } from '../../../hooks/useDragGesture';
import { useDragSnapshot } from '../../../hooks/useDragSnapshot';
import { useReorderProducts } from '../../../hooks/useProducts';
import { sortByIds } from '../../../utils/lists';
import EditableProductRow from './EditableProductRow';

/** @param {{participationId: number, savedProducts: import('@meguri/common/schema').Product[]}} props */
export default function ProductList({ participationId, savedProducts }) {
  const { t } = useTranslation();
  const reorder = useReorderProducts(participationId);
  const currentProducts = reorder.isPending ? sortByIds(savedProducts, reorder.variables) : savedProducts;
  const { snapshot: products, dragProps } = useDragSnapshot(currentProducts, ({ from, to }) =>
    moveProduct(from, to),
  );
  const panGesture = useDragGesture();

  function moveProduct(fromIndex, toIndex) {
    reorder.mutate(reorderItems(products, fromIndex, toIndex).map(({ id }) => id));
  }

  return (
    <ReorderableList
      data={products}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <EditableProductRow
          product={item}
          index={index}
          productCount={products.length}
          onMove={(toIndex) => moveProduct(index, toIndex)}
        />
      )}
      ListFooterComponent={
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {t('productList.hint')}
        </AppText>
      }
      panGesture={panGesture}
      style={styles.list}
      {...dragProps}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, hint: { padding: spacing.lg } });
