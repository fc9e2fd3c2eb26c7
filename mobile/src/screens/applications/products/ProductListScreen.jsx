import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ConnectionNotice from '../../../components/ConnectionNotice';
import EmptyView from '../../../components/EmptyView';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { MAX_PRODUCT_COUNT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useApplications } from '../../../hooks/useApplications';
import { useProducts } from '../../../hooks/useProducts';
import CopyProductsButton from './CopyProductsButton';
import ProductList from './ProductList';

export default function ProductListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { participationId } = route.params;
  const productsQuery = useProducts(participationId);
  const { data: applications, error: applicationsError } = useApplications();

  const participations = applications?.flatMap((application) => application.participations) ?? [];
  const participation = participations.find(({ id }) => id === participationId);
  const copySources = participations.filter(
    ({ id, productCount }) => id !== participationId && productCount > 0,
  );
  const dayOptions = participations
    .filter(({ eventId }) => eventId === participation?.eventId)
    .map(({ id, day }) => ({ value: id, label: t('common.dayNumber', { day }) }));
  // The day selector appears with `applications`, and would move earlier rows under the user's finger.
  const products = applications || applicationsError ? productsQuery.data : undefined;
  const isFull = products?.length >= MAX_PRODUCT_COUNT;

  function renderProducts() {
    if (products.length > 0)
      return <ProductList key={participationId} participationId={participationId} savedProducts={products} />;
    return (
      <EmptyView icon="tag" title={t('productList.emptyTitle')} message={t('productList.emptyMessage')} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('productList.title')} subtitle={participation?.eventName} />
      <View style={styles.controls}>
        {dayOptions.length > 1 && (
          <SegmentedControl
            label={t('common.day')}
            options={dayOptions}
            value={participationId}
            onChange={(id) => navigation.setParams({ participationId: id })}
          />
        )}
        <ConnectionNotice message={t('forms.offline')} />
        {participation?.published === false && (
          <Notice icon="eye-off" message={t('productList.unpublished')} />
        )}
      </View>
      <QueryView query={{ ...productsQuery, data: products }}>{renderProducts}</QueryView>
      {products && (
        <ScreenFooter>
          {isFull && <Notice message={t('productList.full', { maxCount: MAX_PRODUCT_COUNT })} />}
          <Button
            icon="plus"
            label={t('productList.add')}
            disabled={isFull}
            onPress={() => navigation.navigate('ProductEditor', { participationId })}
          />
          {copySources.length > 0 && !isFull && (
            <CopyProductsButton
              key={participationId}
              participationId={participationId}
              sources={copySources}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
