import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** Hexadecimal alpha values, from the edge of the screen inward. */
const GRADIENT_ALPHAS = ['FF', 'E6', '00'];
const GRADIENT_LOCATIONS = [0, 0.78, 1];
const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

/** Holds the controls at the `top` or `bottom` edge. The map fades behind them, since tables share their color. */
export default function MapEdge({ edge, children, onLayout }) {
  const { colors } = useTheme();
  const isTop = edge === 'top';

  return (
    <View testID={`map-${edge}-edge`} style={styles.container} onLayout={onLayout}>
      <LinearGradient
        colors={GRADIENT_ALPHAS.map((alpha) => colors.mapFloor + alpha)}
        locations={GRADIENT_LOCATIONS}
        start={isTop ? TOP : BOTTOM}
        end={isTop ? BOTTOM : TOP}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
