import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { CANVAS_MARGIN } from '../../../utils/map/camera';
import CheckLayers from './CheckLayers';
import FloorPlanLayer from './FloorPlanLayer';
import MapBadge from './MapBadge';
import MapLabels from './MapLabels';
import { RoundedPath } from './MergedPath';
import RouteLegs, { LegHighlight, RouteStart } from './RouteLegs';
import SpaceTile from './SpaceTile';
import StopMarkers from './StopMarkers';

/** A viewport of 430 by 840 pt contains about 180 tiles at Comiket. Tiles beyond this count are only outlined. */
const MAX_TILE_COUNT = 200;

/** Draws the result of `buildScene`. Tiles and badges are views, because SVG text cannot wrap or truncate. */
function SceneCanvas({ scene }) {
  const { colors } = useTheme();
  const { level, legLayers, routeStart } = scene;
  const { minX, minY, maxX, maxY } = scene.canvasBounds;
  const currentLegs = legLayers.filter(({ tier }) => tier === 'current');
  const size = { width: maxX - minX, height: maxY - minY };

  return (
    <>
      <Svg
        testID={`map-level-${level}`}
        {...size}
        viewBox={`${minX} ${minY} ${size.width} ${size.height}`}
        style={styles.canvas}
      >
        <Rect x={minX} y={minY} {...size} fill={colors.mapFloor} />
        <FloorPlanLayer scene={scene} />
        <RouteLegs legLayers={legLayers.filter(({ tier }) => tier !== 'current')} level={level} />
        <RoundedPath d={scene.blockLabelBackgroundPath} color={colors.mapFloor} />
        {currentLegs.map(({ key, path }) => (
          <LegHighlight key={key} path={path} level={level} />
        ))}
        <RouteLegs legLayers={currentLegs} level={level} />
        <CheckLayers scene={scene} />
        {routeStart && <RouteStart point={routeStart} level={level} />}
        <MapLabels scene={scene} />
        <StopMarkers scene={scene} />
      </Svg>
      {scene.tiles.slice(0, MAX_TILE_COUNT).map((tile) => (
        <SpaceTile key={tile.key} tile={tile} />
      ))}
      {scene.badges.map((badge) => (
        <MapBadge key={badge.key} badge={badge} />
      ))}
    </>
  );
}

export default memo(SceneCanvas);

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -CANVAS_MARGIN, top: -CANVAS_MARGIN },
});
