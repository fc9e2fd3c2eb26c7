import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import RemovedCutNotice from './RemovedCutNotice';

/** @param {{application: import('@meguri/common/schema').Application}} props */
export default function CutReplacement({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RemovedCutNotice application={application} />
      <Button
        isCompact
        variant="secondary"
        icon="image"
        label={t(application.cutUrl ? 'cutEditor.replace' : 'cutEditor.add')}
        onPress={() => navigation.navigate('CutEditor', { applicationId: application.id })}
      />
    </>
  );
}
