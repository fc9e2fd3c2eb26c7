import { useTranslation } from 'react-i18next';
import { useCurrentEvent } from '../../hooks/useEvents';
import { decideApplications } from '../../services/applications';
import { getCircleName } from '../../utils/applications';
import ConfirmButton from '../dialogs/ConfirmButton';

/** Accepts or rejects the paid `applications` together. */
export default function DecisionButtons({ applications, onSuccess }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const applicationIds = applications.map(({ id }) => id);
  const sharedProps = {
    onSuccess,
    textValues: {
      count: applications.length,
      name: getCircleName(applications[0], t),
      context: applications.length === 1 ? 'named' : undefined,
    },
  };
  return (
    <>
      <ConfirmButton
        {...sharedProps}
        isDestructive
        textKey="applications.reject"
        sendRequest={(api) => decideApplications(api, event.id, { applicationIds, decision: 'reject' })}
      />
      <ConfirmButton
        {...sharedProps}
        variant="primary"
        textKey="applications.accept"
        sendRequest={(api) => decideApplications(api, event.id, { applicationIds, decision: 'accept' })}
      />
    </>
  );
}
