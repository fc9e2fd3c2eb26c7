import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccountScreen from '../../components/AccountScreen';
import CircleInfoFields from '../../components/CircleInfoFields';
import EditorForm from '../../components/EditorForm';
import FormSkeleton from '../../components/FormSkeleton';
import ImageField from '../../components/ImageField';
import QueryView from '../../components/QueryView';
import { radii } from '../../constants/theme';
import { setFormValue, useBlurValidatedForm } from '../../hooks/useFormField';
import { useOwnCircle, useSaveOwnCircle } from '../../hooks/useOwnCircle';
import { useRefreshedValues } from '../../hooks/useRefreshedValues';
import { useUploads } from '../../hooks/useUploads';
import { getCircleInfo } from '../../utils/circleInfo';

export default function CircleEditorScreen() {
  const { t } = useTranslation();
  const circleQuery = useOwnCircle();

  return (
    <AccountScreen title={t('circleForm.title')}>
      <QueryView query={circleQuery} skeleton={<FormSkeleton />}>
        {(circle) => <CircleForm circle={circle} />}
      </QueryView>
    </AccountScreen>
  );
}

/** @param {{circle: import('@meguri/common/schema').Circle | null}} props */
function CircleForm({ circle }) {
  const { t } = useTranslation();
  const savedValues = { ...getCircleInfo(circle), iconUrl: circle?.iconUrl ?? null };
  const saveMutation = useSaveOwnCircle(savedValues);
  const form = useBlurValidatedForm(savedValues);
  useRefreshedValues(form, savedValues);
  const uploader = useUploads({ purpose: 'icon', onUploaded: (url) => setFormValue(form, 'iconUrl', url) });

  return (
    <EditorForm
      form={form}
      saveMutation={saveMutation}
      savedMessage={t('circleForm.saved')}
      uploaders={[uploader]}
    >
      <ImageField name="iconUrl" label={t('circleForm.icon')} uploader={uploader} imageStyle={styles.icon} />
      <CircleInfoFields />
    </EditorForm>
  );
}

const styles = StyleSheet.create({ icon: { width: 72, height: 72, borderRadius: radii.full } });
