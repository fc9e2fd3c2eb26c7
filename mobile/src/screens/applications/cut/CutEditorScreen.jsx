import { useTranslation } from 'react-i18next';
import EditorForm from '../../../components/EditorForm';
import MissingRecordView from '../../../components/MissingRecordView';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useApplication, useInvalidateApplications, useReplaceCut } from '../../../hooks/useApplications';
import { setFormValue, useBlurValidatedForm } from '../../../hooks/useFormField';
import { useRefreshedValues } from '../../../hooks/useRefreshedValues';
import { useUploads } from '../../../hooks/useUploads';
import CardSkeleton from '../CardSkeleton';
import CutStep from '../form/CutStep';
import RemovedCutNotice from './RemovedCutNotice';

export default function CutEditorScreen({ route }) {
  const { t } = useTranslation();
  const applicationQuery = useApplication(route.params.applicationId);

  return (
    <Screen>
      <ScreenHeader title={t('cutEditor.title')} subtitle={applicationQuery.data?.event.name} />
      <QueryView query={applicationQuery} skeleton={<CardSkeleton heights={[200, 52]} />}>
        {(application) => (application ? <CutForm application={application} /> : <MissingRecordView />)}
      </QueryView>
    </Screen>
  );
}

/** @param {{application: import('@meguri/common/schema').Application}} props */
function CutForm({ application }) {
  const { t } = useTranslation();
  const { id, event, snapshot, cutUrl, canReplaceCut, participations } = application;
  const saveMutation = useReplaceCut(id);
  const savedValues = { cutUrl, snapshot };
  const form = useBlurValidatedForm(savedValues);
  useRefreshedValues(form, savedValues);
  const { isDirty } = form.formState;
  const isPublished = participations.some(({ published }) => published);
  const invalidateApplications = useInvalidateApplications();
  const uploader = useUploads({
    purpose: 'cut',
    eventId: event.id,
    onUploaded: (url) => setFormValue(form, 'cutUrl', url),
    // The organizer may have changed the cut size.
    onError: invalidateApplications,
  });

  // A save can make `canReplaceCut` false, and the form must stay mounted to close the screen.
  if (!canReplaceCut && saveMutation.isIdle) {
    return (
      <MissingRecordView
        icon="lock"
        title={t('cutEditor.lockedTitle')}
        message={t('cutEditor.lockedMessage')}
      />
    );
  }
  return (
    <EditorForm
      form={form}
      saveMutation={saveMutation}
      convertValues={(values) => values.cutUrl}
      savedMessage={t('cutEditor.saved')}
      uploaders={[uploader]}
    >
      {!isDirty && <RemovedCutNotice application={application} />}
      {isDirty && isPublished && <Notice icon="eye" message={t('cutEditor.publicHint')} />}
      <CutStep
        event={event}
        uploader={uploader}
        badgeLabel={t(isDirty ? 'cutEditor.newCut' : 'cutEditor.currentCut')}
      />
    </EditorForm>
  );
}
