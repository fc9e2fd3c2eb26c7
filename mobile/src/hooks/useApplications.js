import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import {
  cancelApplication,
  fetchApplications,
  reportTransfer,
  requestPaymentInstructions,
  retractTransferReport,
  submitApplication,
} from '../services/applications';
import { removeStoredDraft } from '../services/draftStorage';
import { upsertById } from '../utils/lists';
import { useLiveUpdates } from './useLiveUpdates';
import { useOwnerId, useUserQuery, useUserQueryKey } from './useUserQuery';

export function useApplicationsKey() {
  return useUserQueryKey('applications');
}

/** The user's applications, newest first, kept current by live updates. */
export function useApplications() {
  const queryClient = useQueryClient();
  const queryKey = useApplicationsKey();
  useLiveUpdates('application', () => queryClient.invalidateQueries({ queryKey }));
  return useUserQuery(queryKey, fetchApplications);
}

/** `data` is null if the user has no application with `applicationId`. */
export function useApplication(applicationId) {
  const { data: applications, error, refetch } = useApplications();
  const data = applications && (applications.find(({ id }) => id === applicationId) ?? null);
  return { data, error, refetch };
}

/** The request is idempotent: it returns the same transfer details each time and moves no money. */
export function usePaymentInstructions(applicationId) {
  const queryKey = useUserQueryKey('paymentInstructions', applicationId);
  return useUserQuery(queryKey, (api) => requestPaymentInstructions(api, applicationId));
}

/** `sendRequest(api, variables)` resolves to the changed application. */
export function useApplicationMutation(sendRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useApplicationsKey();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(application) {
      queryClient.setQueryData(
        queryKey,
        (applications) => applications && upsertById(applications, application),
      );
    },
    onSettled() {
      // A refusal can mean that the fee or the status changed, and a lost response hides a change that was made.
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** For a request after which the application is no longer a draft. */
function useDraftEndingMutation(sendRequest) {
  const userId = useOwnerId();
  return useApplicationMutation(async (api, application) => {
    const changedApplication = await sendRequest(api, application);
    await removeStoredDraft(userId, application.eventId);
    return changedApplication;
  });
}

export function useSubmitApplication() {
  return useDraftEndingMutation(submitApplication);
}

export function useCancelApplication() {
  return useDraftEndingMutation(cancelApplication);
}

export function useReportTransfer() {
  return useApplicationMutation(reportTransfer);
}

export function useRetractTransferReport() {
  return useApplicationMutation(retractTransferReport);
}
