import { formatDate } from '@meguri/common/dates';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CircleInfoFields from '../../../components/CircleInfoFields';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { useCopyPastApplication } from '../../../hooks/useApplicationDraft';
import { getCircleInfo } from '../../../utils/circleInfo';
import CopySheet from '../CopySheet';

export default function CircleStep({ event, circle, application, pastApplications }) {
  const { t, i18n } = useTranslation();
  const { showToast } = useToast();
  const form = useFormContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { copyMutation, cutRefusal } = useCopyPastApplication({ event, application });

  function fillForm({ snapshot, cutUrl }) {
    form.reset({ ...form.getValues(), snapshot: getCircleInfo(snapshot), cutUrl }, { keepFieldsRef: true });
    setIsSheetOpen(false);
    showToast({ message: t('apply.copied') });
  }

  return (
    <>
      {pastApplications.length > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon="copy"
          label={t('apply.copyFromPast')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {cutRefusal && (
        <Notice
          tone="warning"
          icon="image"
          message={t('apply.cutNotCopied', { reason: cutRefusal.message })}
        />
      )}
      <Notice message={t(circle ? 'apply.snapshotHint' : 'apply.newProfileHint')} />
      <CircleInfoFields prefix="snapshot." isPublic={!circle} />
      <CopySheet
        isVisible={isSheetOpen}
        title={t('apply.copyFromPast')}
        message={t('apply.copyMessage')}
        mutation={copyMutation}
        onClose={() => setIsSheetOpen(false)}
      >
        {pastApplications.map((source) => (
          <ListRow
            key={source.id}
            icon="file-text"
            label={source.event.name}
            description={`${source.snapshot.name} · ${formatDate(source.submittedAt, i18n.language)}`}
            disabled={copyMutation.isPending}
            onPress={() => copyMutation.mutate(source.id, { onSuccess: fillForm })}
          />
        ))}
      </CopySheet>
    </>
  );
}
