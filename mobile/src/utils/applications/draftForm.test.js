import { createApplication, OPEN_EVENT, OWN_CIRCLE } from '../../../test/circleFixtures';
import { getResumeState, getSavedValues } from './draftForm';

test('a one-day event has its day selected', () => {
  const event = { ...OPEN_EVENT, endDate: OPEN_EVENT.startDate };

  expect(getSavedValues({ event, circle: OWN_CIRCLE }).days).toEqual([1]);
});

test('a day that the event no longer has is dropped', () => {
  const application = createApplication({ days: [2, 3] });

  expect(getSavedValues({ event: OPEN_EVENT, application }).days).toEqual([2]);
});

test('the stored draft of a cancelled application is not resumed', () => {
  const storedDraft = { applicationId: 1, stepIndex: 3, changes: { termsAccepted: true } };

  expect(getResumeState(storedDraft, undefined)).toEqual({ stepIndex: 0, changes: {} });
});

test("a draft without a genre starts with the circle's", () => {
  const application = createApplication({ genre: '' });

  expect(getSavedValues({ event: OPEN_EVENT, application }).genre).toBe('Comics');
});
