import { clsx } from 'clsx';
import { DownloadIcon, FileSpreadsheetIcon, UploadIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE, MAX_TABLE_MEGABYTES } from '../../constants/limits';
import { isWorkbook, readTableUpload } from '../../services/uploads';
import FilterSelect from '../FilterSelect';
import Notice from '../Notice';
import FileButton from './FileButton';

const ENCODING_NAMES = { 'utf-8': 'UTF-8', shift_jis: 'Shift_JIS' };

/** Chooses a CSV or XLSX file and its text encoding. `onChange` receives a `TableUpload`, or null. */
export default function TableFileField({ templateName, hint, upload, defaultEncoding = 'utf-8', onChange }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [errorMessage, setErrorMessage] = useState(null);

  function refuseFile(message) {
    setErrorMessage(message);
    onChange(null);
  }

  async function selectFile(file) {
    if (file.size > MAX_TABLE_MEGABYTES * BYTES_PER_MEGABYTE) {
      refuseFile(t('validation.fileTooLarge', { maxMegabytes: MAX_TABLE_MEGABYTES }));
      return;
    }
    try {
      onChange(await readTableUpload(file, upload?.encoding ?? defaultEncoding));
      setErrorMessage(null);
    } catch {
      refuseFile(t('imports.unreadable'));
    }
  }

  function handleDrop(dropEvent) {
    dropEvent.preventDefault();
    const [file] = dropEvent.dataTransfer.files;
    if (file) selectFile(file);
  }

  return (
    <div className="space-y-3">
      <div
        onDragOver={(dragEvent) => dragEvent.preventDefault()}
        onDrop={handleDrop}
        className={clsx(
          'flex flex-wrap items-center gap-3 rounded-2xl border border-dashed border-map-space-edge px-5',
          upload ? 'py-3' : 'py-9',
        )}
      >
        <span className="grid size-11 place-items-center rounded-xl bg-tint text-action max-sm:hidden">
          <FileSpreadsheetIcon size={22} />
        </span>
        <div className="min-w-0 flex-1 basis-40">
          <p className="font-semibold wrap-anywhere">{upload?.fileName ?? t('imports.dropHint')}</p>
          <p className="caption">{t('imports.previewHint')}</p>
        </div>
        {upload && !isWorkbook(upload) && (
          <FilterSelect
            label={t('imports.encoding')}
            values={Object.keys(ENCODING_NAMES)}
            getLabel={(encoding) => ENCODING_NAMES[encoding]}
            value={upload.encoding}
            onChange={(encoding) => onChange({ ...upload, encoding })}
          />
        )}
        <FileButton accept=".xlsx,.csv,.tsv,.txt" icon={UploadIcon} onSelect={selectFile}>
          {t('imports.chooseFile')}
        </FileButton>
      </div>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <div className="flex flex-wrap items-center justify-between gap-2">
        <p className="caption">{hint ?? t('imports.formatHint')}</p>
        <a
          download
          href={`${import.meta.env.BASE_URL}templates/${language}/${templateName}.csv`}
          className="link inline-flex items-center gap-1.5"
        >
          <DownloadIcon size={16} />
          {t('imports.downloadTemplate')}
        </a>
      </div>
    </div>
  );
}
