import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isPaymentDue } from '../../utils/applications/stage';

/**
 * @param {import('@meguri/common/schema').Application} application
 * @returns {{label: string, onPress: () => void} | null} The button for what the applicant can do next.
 */
export function useNextAction(application) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, eventId, status, participations } = application;

  if (status === 'draft')
    return { label: t('applications.continue'), onPress: () => navigate('Apply', { eventId }) };
  if (isPaymentDue(application)) {
    return { label: t('payment.payNow'), onPress: () => navigate('Payment', { applicationId: id }) };
  }
  if (participations.length === 0) return null;
  const participationId = participations[0].id;
  return {
    label: t('applications.editProducts'),
    onPress: () => navigate('ProductList', { participationId }),
  };
}
