import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { ImageIcon, UploadIcon, XIcon } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE, MAX_MEGABYTES_BY_PURPOSE } from '../../constants/limits';
import { useApi } from '../../context/SessionContext';
import { IMAGE_UPLOAD_KEY } from '../../hooks/useApiForm';
import { useCurrentEvent } from '../../hooks/useEvents';
import { uploadImage } from '../../services/uploads';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import FileButton from './FileButton';

/** Uploads a chosen image at once, and keeps its URL as the form value. `aspectRatio` crops the preview. */
export default function ImageField({ name, label, hint, rules, purpose, aspectRatio, previewClassName }) {
  const { t } = useTranslation();
  const api = useApi();
  const event = useCurrentEvent();
  const {
    field: { ref, value: imageUrl, onChange },
    fieldState,
  } = useController({ name, rules });
  const [isTooLarge, setIsTooLarge] = useState(false);
  const abortControllerRef = useRef(null);
  const { mutate, isPending, error } = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: (file) => {
      abortControllerRef.current = new AbortController();
      return uploadImage(api, file, {
        purpose,
        eventId: event.id,
        signal: abortControllerRef.current.signal,
      });
    },
    onSuccess: (uploadedUrl) => onChange(uploadedUrl),
  });
  const maxMegabytes = MAX_MEGABYTES_BY_PURPOSE[purpose];

  // The upload of a removed field would block every form's save, and `name` can by then belong to another list item.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function selectFile(file) {
    const exceedsLimit = file.size > maxMegabytes * BYTES_PER_MEGABYTE;
    setIsTooLarge(exceedsLimit);
    if (!exceedsLimit) mutate(file);
  }

  return (
    <fieldset className="min-w-0 space-y-2">
      <legend className="mb-1.5 font-semibold">{label}</legend>
      <div className="flex flex-wrap items-center gap-3">
        <div
          className={clsx(
            'relative grid max-w-full place-items-center overflow-hidden rounded-lg border bg-fill text-text-secondary',
            previewClassName,
          )}
          style={{ aspectRatio: aspectRatio ?? 1 }}
        >
          {imageUrl ? (
            <img
              src={imageUrl}
              alt={label}
              className={clsx('absolute size-full', aspectRatio ? 'object-cover' : 'object-contain')}
            />
          ) : (
            <ImageIcon size={22} />
          )}
        </div>
        <div className="flex flex-1 basis-36 flex-wrap gap-1">
          <FileButton
            ref={ref}
            accept="image/png,image/jpeg"
            icon={UploadIcon}
            isLoading={isPending}
            onSelect={selectFile}
          >
            {t('images.choose')}
          </FileButton>
          {imageUrl && (
            <Button isSmall variant="plain" icon={XIcon} onClick={() => onChange(null)}>
              {t('images.remove')}
            </Button>
          )}
        </div>
      </div>
      {hint && <p className="caption">{hint}</p>}
      {fieldState.error && (
        <p role="alert" className="caption font-medium text-danger">
          {fieldState.error.message}
        </p>
      )}
      {isTooLarge ? (
        <Notice tone="danger">{t('validation.fileTooLarge', { maxMegabytes })}</Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
    </fieldset>
  );
}
