import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import CardMessage from './CardMessage';

export default function VacantSpaceCard({ space, onClose }) {
  const { t } = useTranslation();
  return (
    <CardMessage
      icon="map-pin"
      title={space.code}
      message={t('map.vacant')}
      trailing={
        <IconButton
          variant="plain"
          icon="x"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    />
  );
}
