import { useTranslation } from 'react-i18next';
import FilterSelect from '../FilterSelect';
import SegmentedControl from '../SegmentedControl';

const MAX_SEGMENT_COUNT = 4;

export default function HallSelect({ halls, hall, onChange }) {
  const { t } = useTranslation();
  const Control = halls.length <= MAX_SEGMENT_COUNT ? SegmentedControl : FilterSelect;
  return (
    <Control label={t('common.hall')} values={halls} getLabel={String} value={hall} onChange={onChange} />
  );
}
