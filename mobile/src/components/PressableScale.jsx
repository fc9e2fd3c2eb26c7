import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control. While pressed it shrinks, or only fades under Reduce Motion. */
export default function PressableScale({ style, role = 'button', ...pressableProps }) {
  const pressedStyle = useReducedMotion() ? styles.faded : styles.scaled;
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  faded: { opacity: 0.6 },
});
