import { createClient, signIn } from '../support/apiClient.mjs';
import {
  assignSpacesAutomatically,
  confirmPayment,
  decideApplication,
  publishPlacements,
} from '../support/applicationSteps.mjs';
import { TEST_LOGINS } from '../testLogins.mjs';

function hasUnplacedDay({ participations }) {
  return participations.some((participation) => !participation.spaceCode);
}

async function placeAndPublish(api, application) {
  await assignSpacesAutomatically(api, application);
  if (hasUnplacedDay(await api.get(`/admin/applications/${application.id}`))) {
    throw new Error(`${application.event.name} has no vacant ${application.spaceType} space.`);
  }
  await publishPlacements(api, application);
}

/** Lists what the bank or the organizer can do next with `application`. */
export function listNextSteps({ status, participations }) {
  if (status === 'submitted_unpaid') return [{ label: 'Confirm payment', sendRequests: confirmPayment }];
  if (status === 'paid') {
    return [
      { label: 'Accept', sendRequests: (api, application) => decideApplication(api, application, 'accept') },
      { label: 'Reject', sendRequests: (api, application) => decideApplication(api, application, 'reject') },
    ];
  }
  if (participations.some((participation) => !participation.published))
    return [{ label: 'Place and publish', sendRequests: placeAndPublish }];
  return [];
}

/** Resolves to the signed-in user's applications that wait for the bank or the organizer. */
export async function fetchPendingApplications({ apiUrl, tokenStorage }) {
  const token = await tokenStorage.getToken();
  if (!token) return [];
  const { applications } = await createClient(apiUrl, token).get('/applications');
  return applications.filter((application) => listNextSteps(application).length > 0);
}

/** Runs `step` as the test administrator, who may act for the organizer of any event. */
export async function runStep({ apiUrl }, { step, application }) {
  const { api } = await signIn(apiUrl, TEST_LOGINS.administrator);
  await step.sendRequests(api, application);
}
