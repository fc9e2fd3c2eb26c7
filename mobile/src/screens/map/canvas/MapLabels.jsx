import { useTheme } from '../../../context/ThemeContext';
import SvgLabel from './SvgLabel';

/** Block labels and table numbers. Keyed by index, a redraw updates the elements instead of replacing them. */
export default function MapLabels({ scene }) {
  const { colors } = useTheme();
  return (
    <>
      {scene.blockLabels.map((label, index) => (
        <SvgLabel key={index} label={label} variant="heading" fill={colors.textSecondary} />
      ))}
      {scene.tableNumbers.map((label, index) => (
        <SvgLabel
          key={index}
          label={label}
          variant="label"
          fill={label.isOnFill ? colors.onLabelColor : colors.text}
        />
      ))}
    </>
  );
}
