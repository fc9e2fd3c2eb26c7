import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

// CameraView applies the live camera on the UI thread, and DrawnLayer undoes the camera that its children were
// drawn for. A redraw changes that inverse and the drawing in one React commit, so nothing jumps.
// Both divide by `referenceScale`, because layout units are arbitrary and Android ignores a near-zero scale.

export function CameraView({ cameraControls, referenceScale, children }) {
  const { x, y, scale } = cameraControls;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() / referenceScale }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, cameraStyle]}>
      {children}
    </Animated.View>
  );
}

export function DrawnLayer({ camera, referenceScale, children }) {
  const transform = [
    { scale: referenceScale / camera.scale },
    { translateX: -camera.x },
    { translateY: -camera.y },
  ];
  return <View style={[styles.layer, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top', pointerEvents: 'none' },
});
