import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import ArtworkTile from '../../../components/ArtworkTile';
import Section from '../../../components/Section';
import { spacing } from '../../../constants/theme';

/**
 * `viewerParams` are the route parameters that locate `artworks` for `SampleViewerScreen`.
 * @param {{artworks: import('@meguri/common/schema').Artwork[], viewerParams?: object}} props
 */
export default function ArtworkSection({ artworks, viewerParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openArtwork({ id: artworkId }) {
    navigation.navigate('SampleViewer', { ...viewerParams, artworkId });
  }

  if (artworks.length === 0) return null;
  return (
    <Section title={t('circleDetail.artworks')}>
      <FlatList
        horizontal
        data={artworks}
        renderItem={({ item }) => (
          <ArtworkTile artwork={item} style={styles.tile} onPress={() => openArtwork(item)} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: { width: 132 },
});
