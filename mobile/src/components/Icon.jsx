import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../context/ThemeContext';

/** A decorative Feather icon. `color` names a palette token. The enclosing control carries the label. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
