import { clsx } from 'clsx';
import { XIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';

const BAR_CLASSES = 'flex min-h-18 flex-wrap items-center gap-2 border-t px-4 py-3';

/** Assigns the selected circle by space code, which is also the keyboard's alternative to clicking the map. */
export default function AssignmentBar({ placement, isPending, onAssign, onDeselect }) {
  const { t } = useTranslation();
  const [spaceCode, setSpaceCode] = useState(placement?.spaceCode ?? '');
  if (!placement) {
    return <p className={clsx(BAR_CLASSES, 'text-text-secondary')}>{t('placement.hint')}</p>;
  }

  function handleSubmit(submitEvent) {
    submitEvent.preventDefault();
    onAssign(spaceCode);
  }

  // Assigning an unchanged range again would add any side `c` of its tables.
  const hasNewCode = spaceCode.trim() !== '' && spaceCode !== placement.spaceCode;
  const codeLabel = t('placement.spaceCode');
  return (
    <form onSubmit={handleSubmit} className={clsx(BAR_CLASSES, 'bg-map-selection/10')}>
      <div className="min-w-0 flex-1 basis-40">
        <h2 className="truncate text-base">{placement.circleName}</h2>
        <p className="caption">{t('placement.selectedHint')}</p>
      </div>
      <div className="flex gap-2 max-xl:order-last max-xl:w-full max-xl:flex-wrap max-xl:*:grow">
        <input
          autoFocus
          aria-label={codeLabel}
          placeholder={codeLabel}
          value={spaceCode}
          onChange={({ target }) => setSpaceCode(target.value)}
          className="input w-36 font-display"
        />
        <Button type="submit" variant="primary" disabled={!hasNewCode} isLoading={isPending}>
          {t('placement.assign')}
        </Button>
        {placement.spaceCode && <Button onClick={() => onAssign('')}>{t('placement.unassign')}</Button>}
      </div>
      <IconButton icon={XIcon} label={t('common.clearSelection')} onClick={onDeselect} />
    </form>
  );
}
