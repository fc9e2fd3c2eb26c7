import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useShareDataExport } from '../../hooks/useAccount';

export default function DataExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showErrorToast } = useToast();
  const { mutate: shareDataExport, isPending } = useShareDataExport();

  return (
    <ListRow
      icon="download"
      label={t('settings.download')}
      description={t('settings.downloadDescription')}
      aria-busy={isPending}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.action} />}
      onPress={() => shareDataExport(undefined, { onError: showErrorToast })}
    />
  );
}
