import { useMutation } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import {
  cancelApplication,
  fetchApplications,
  replaceCut,
  reportTransfer,
  requestPaymentInstructions,
  retractTransferReport,
  submitApplication,
} from '../services/applications';
import { runInBackground } from '../services/backgroundTask';
import { removeStoredDraft } from '../services/draftStorage';
import { upsertById } from '../utils/lists';
import { useInvalidateEvents } from './useEvents';
import { useLiveUpdates } from './useLiveUpdates';
import { useOwnerId, useUserQuery, useUserQueryKey } from './useUserQuery';
import { useUserResource, useUserResourceCache } from './useUserResource';

export function useInvalidateApplications() {
  return useUserResourceCache('applications').invalidateValue;
}

/** The user's applications, newest first, kept current by live updates. */
export function useApplications() {
  useLiveUpdates('application', useInvalidateApplications());
  return useUserResource('applications', fetchApplications);
}

/** `data` is null if the user has no application with `applicationId`. */
export function useApplication(applicationId) {
  const { data: applications, error, isAwaitingRefresh, refetch } = useApplications();
  const application = applications?.find(({ id }) => id === applicationId);
  // The stored list lacks an application that was made on another phone since.
  const isMissing = !application && applications && !isAwaitingRefresh && !error;
  return { data: isMissing ? null : application, error, refetch };
}

/** The request is idempotent and moves no money. Its amount depends on `receivedYen`. */
export function usePaymentInstructions({ id, receivedYen }) {
  const queryKey = useUserQueryKey('paymentInstructions', id, receivedYen);
  return useUserQuery(queryKey, (api) => requestPaymentInstructions(api, id));
}

/** `sendRequest(api, variables)` resolves to the changed application. */
export function useApplicationMutation(sendRequest) {
  const api = useApi();
  const { updateValue, invalidateValue } = useUserResourceCache('applications');
  const invalidateEvents = useInvalidateEvents();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (application) => updateValue((applications) => upsertById(applications, application)),
    // The form offers the event's days, genres and cut size, which the organizer may have changed.
    onError: invalidateEvents,
    // A refusal can mean that the fee or the status changed, and a lost response hides a change that was made.
    onSettled: invalidateValue,
  });
}

/** For a request after which the application is no longer a draft. */
function useDraftEndingMutation(sendRequest) {
  const userId = useOwnerId();
  return useApplicationMutation(async (api, application) => {
    const changedApplication = await sendRequest(api, application);
    // The request has succeeded, so a storage failure must not be reported as its error.
    runInBackground(removeStoredDraft(userId, application.eventId));
    return changedApplication;
  });
}

export function useSubmitApplication() {
  return useDraftEndingMutation(submitApplication);
}

export function useCancelApplication() {
  return useDraftEndingMutation(cancelApplication);
}

export function useReplaceCut(applicationId) {
  return useApplicationMutation((api, cutUrl) => replaceCut(api, applicationId, cutUrl));
}

export function useReportTransfer() {
  return useApplicationMutation(reportTransfer);
}

export function useRetractTransferReport() {
  return useApplicationMutation(retractTransferReport);
}
