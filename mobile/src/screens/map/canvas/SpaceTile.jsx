import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import MediaImage from '../../../components/MediaImage';
import { getTileLayout, TILE_PADDING } from '../../../utils/map/tileLayout';

// Memoized on primitive values: after a pan only the tile's position changes.
const TileContent = memo(function TileContent({
  code,
  block,
  name,
  cutUrl,
  isBlocked,
  isOnFill,
  width,
  height,
}) {
  const { isRow, isNarrow, cutSize, fontSize, lineHeight, nameLineCount } = getTileLayout(
    width,
    height,
    Boolean(cutUrl),
  );
  const textStyle = [{ fontSize, lineHeight }, !isRow && styles.centered];
  const nameColor = isBlocked ? 'textSecondary' : 'text';
  const initial = cutSize && (
    <AppText variant="badge" color="action" allowFontScaling={false}>
      {[...name][0]}
    </AppText>
  );

  return (
    <View style={[styles.content, isRow && styles.row]}>
      {cutSize && <MediaImage url={cutUrl} fallback={initial} style={[styles.cut, cutSize]} />}
      <View style={isRow ? styles.rowText : styles.columnText}>
        <AppText
          variant="code"
          color={isOnFill ? 'onLabelColor' : 'textSecondary'}
          numberOfLines={1}
          allowFontScaling={false}
          style={textStyle}
        >
          {isNarrow ? code.replaceAll(`${block}-`, '') : code}
        </AppText>
        {Boolean(name) && nameLineCount > 0 && (
          <AppText
            variant="bodyStrong"
            color={isOnFill ? 'onLabelColor' : nameColor}
            numberOfLines={nameLineCount}
            allowFontScaling={false}
            style={textStyle}
          >
            {name}
          </AppText>
        )}
      </View>
    </View>
  );
});

/** The space code, name and cut of one circle, on its table. */
export default function SpaceTile({ tile }) {
  const { x, y, w, h, rotation, code, block, entry, isOnFill } = tile;
  return (
    <View
      style={[
        styles.tile,
        { left: x, top: y, width: w, height: h, transform: [{ rotate: `${rotation}deg` }] },
      ]}
    >
      <TileContent
        code={code}
        block={block}
        name={entry?.name}
        cutUrl={entry?.cutUrl}
        isBlocked={entry?.isBlocked}
        isOnFill={isOnFill}
        width={Math.floor(w)}
        height={Math.floor(h)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TILE_PADDING,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: TILE_PADDING },
  cut: { borderRadius: 3 },
  rowText: { flex: 1 },
  columnText: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
