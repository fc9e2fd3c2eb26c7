import { signUp } from '../support/apiClient.mjs';
import {
  acceptAndPublish,
  confirmPayment,
  createDraft,
  decideApplication,
  submitDraft,
} from '../support/applicationSteps.mjs';
import { TEST_LOGINS } from '../testLogins.mjs';
import { getProfileFields } from './content/circles.mjs';
import { createUploader } from './uploader.mjs';

const APPLICANT_GENRES = ['創作漫画', 'イラスト', '小説', 'ゲーム', 'ハンドメイド'];

/** One entry per applicant, so that every filter of the back office has rows. */
const APPLICATIONS = [
  { outcome: 'published', spaceCode: 'East C-08a' },
  { outcome: 'published', spaceCode: 'East C-08b', days: [2] },
  { outcome: 'accepted', spaceType: 'double' },
  { outcome: 'accepted', days: [2] },
  { outcome: 'accepted', days: [1, 2], notes: '車いすを使うため、通路側を希望します。' },
  { outcome: 'rejected' },
  { outcome: 'cancelled' },
  { outcome: 'paid', spaceType: 'double', days: [1, 2], notes: 'We would like to bring a poster stand.' },
  { outcome: 'paid' },
  { outcome: 'paid', days: [2], notes: '初参加です。よろしくお願いします。' },
  { outcome: 'paid', days: [1, 2] },
  { outcome: 'transferReported' },
  { outcome: 'transferReported', spaceType: 'double', days: [2] },
  { outcome: 'transferReported', days: [2] },
  { outcome: 'unpaid', days: [1, 2] },
  { outcome: 'unpaid' },
];

async function advanceApplication({ applicant, organizer }, application, { outcome, spaceCode }) {
  await submitDraft(applicant.api, application);
  if (outcome === 'unpaid') return;
  if (outcome === 'cancelled') {
    await applicant.api.post(`/applications/${application.id}/cancel`);
    return;
  }
  await applicant.api.post(`/applications/${application.id}/transfer-report`);
  if (outcome === 'transferReported') return;
  if (outcome === 'published') {
    await acceptAndPublish(organizer.api, application, spaceCode);
    return;
  }
  await confirmPayment(organizer.api, application);
  if (outcome === 'paid') return;
  await decideApplication(organizer.api, application, outcome === 'rejected' ? 'reject' : 'accept');
}

/** Creates other representatives with applications to the main event, and resolves to their accounts. */
export async function seedApplicants({ url, organizer, eventIds, generateCircles }) {
  const circles = generateCircles(APPLICATIONS.length, APPLICANT_GENRES);
  const applicants = [];
  for (const [index, { outcome, spaceCode, ...fields }] of APPLICATIONS.entries()) {
    const circle = circles[index];
    const applicant = await signUp(url, {
      ...TEST_LOGINS.representative,
      email: `applicant${index + 1}@example.com`,
      displayName: circle.repName,
    });
    await applicant.api.put('/me/circle', getProfileFields(circle));
    const cutUrl = await createUploader(applicant.api).uploadCut(circle, eventIds.spring);
    const application = await createDraft(applicant.api, eventIds.spring, {
      ...fields,
      cutUrl,
      genre: circle.genre,
    });
    await advanceApplication({ applicant, organizer }, application, { outcome, spaceCode });
    applicants.push(applicant);
  }
  return applicants;
}
