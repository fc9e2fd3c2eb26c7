import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';

/**
 * Asks for a new cut after a take-down. Otherwise it renders nothing.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function RemovedCutNotice({ application: { canReplaceCut, cutUrl } }) {
  const { t } = useTranslation();
  if (cutUrl || !canReplaceCut) return null;
  return <Notice tone="warning" icon="alert-triangle" message={t('cutEditor.removed')} />;
}
