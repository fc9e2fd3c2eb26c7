import { useTranslation } from 'react-i18next';
import TableFileField from '../forms/TableFileField';
import DryRunDialog from './DryRunDialog';

/**
 * A `DryRunDialog` for a CSV or XLSX file. `kind` selects the template file and the translation group.
 * `options` are the other values that the result depends on, or null while they are incomplete.
 */
export default function ImportDialog({
  kind,
  upload,
  onUploadChange,
  defaultEncoding,
  fileHint,
  options = {},
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  return (
    <DryRunDialog
      size="large"
      title={t(`imports.kinds.${kind}.title`)}
      description={t(`imports.kinds.${kind}.description`)}
      successMessage={t(`imports.kinds.${kind}.success`)}
      submitLabel={t('imports.apply')}
      input={upload && options && { upload, options }}
      {...dialogProps}
    >
      <TableFileField
        templateName={kind}
        hint={fileHint}
        upload={upload}
        defaultEncoding={defaultEncoding}
        onChange={onUploadChange}
      />
      {children}
    </DryRunDialog>
  );
}
