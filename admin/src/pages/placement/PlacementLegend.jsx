import { useTranslation } from 'react-i18next';
import { SPACE_CLASSES } from '../../components/map/spaceStyles';

const STYLES = ['free', 'unpublished', 'published', 'selected'];

export default function PlacementLegend() {
  const { t } = useTranslation();
  return (
    <ul className="caption ml-auto flex flex-wrap gap-x-3 gap-y-1">
      {STYLES.map((style) => (
        <li key={style} className="flex items-center gap-1.5">
          <svg aria-hidden width={14} height={14}>
            <rect x={1} y={1} width={12} height={12} rx={3} className={SPACE_CLASSES[style]} />
          </svg>
          {t(`placement.legend.${style}`)}
        </li>
      ))}
    </ul>
  );
}
