import { listEventDays } from '@meguri/common/dates';
import { getCircleInfo } from '../circleInfo';

/** The steps of a draft, and the fields that each one saves. Payment belongs to the review step. */
export const DRAFT_STEPS = [
  { name: 'circle', fieldNames: ['snapshot'] },
  { name: 'space', fieldNames: ['spaceType', 'days'] },
  { name: 'cut', fieldNames: ['cutUrl'] },
  { name: 'details', fieldNames: ['genre', 'notes', 'termsAccepted'] },
  { name: 'review', fieldNames: [] },
];
export const PAYMENT_STEP_NUMBER = DRAFT_STEPS.length;
export const DONE_STEP_NUMBER = PAYMENT_STEP_NUMBER + 1;

/** Returns the index of the step that shows `fieldPath`, such as `snapshot.name`. */
export function findStepIndex(fieldPath) {
  const [fieldName] = fieldPath.split('.');
  return DRAFT_STEPS.findIndex(({ fieldNames }) => fieldNames.includes(fieldName));
}

export function getDailyFeeYen(event, spaceType) {
  return spaceType === 'double' ? event.doubleFeeYen : event.singleFeeYen;
}

/**
 * Returns the form values of the server's draft or, without `application`, those of a new one for `circle`.
 * @returns {Required<import('@meguri/common/schema').DraftChanges>}
 */
export function getSavedValues({ event, circle, application }) {
  const {
    spaceType = 'single',
    days = [],
    cutUrl = null,
    notes = '',
    termsAccepted = false,
  } = application ?? {};
  const snapshot = getCircleInfo(application?.snapshot ?? circle);
  const genre = application?.genre || snapshot.genre;
  const eventDays = listEventDays(event);
  // A day that the organizer has removed could not be deselected.
  const validDays = eventDays.length === 1 ? eventDays : eventDays.filter((day) => days.includes(day));
  return { snapshot, spaceType, days: validDays, cutUrl, genre, notes, termsAccepted };
}

/**
 * Returns the step and the unsaved changes to resume with. A `storedDraft` of a cancelled application is ignored.
 * @param {import('../../services/draftStorage').StoredDraft | null} storedDraft
 */
export function getResumeState(storedDraft, application) {
  const isCurrent = storedDraft && [null, application?.id].includes(storedDraft.applicationId);
  if (!isCurrent) return { stepIndex: 0, changes: {} };

  const changes = { ...storedDraft.changes };
  // The terms may have changed since the user agreed to them.
  if (changes.termsAccepted) delete changes.termsAccepted;
  return { ...storedDraft, changes };
}
