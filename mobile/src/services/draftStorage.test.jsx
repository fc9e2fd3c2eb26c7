import {
  eraseUserDrafts,
  readInputDraft,
  readStoredDraft,
  writeInputDraft,
  writeStoredDraft,
} from './draftStorage';

const DRAFT = { applicationId: null, stepIndex: 0, changes: { notes: 'Near the wall' } };

test("erasing a user's drafts keeps those of another user", async () => {
  await writeStoredDraft('first-user', 1, DRAFT);
  await writeStoredDraft('second-user', 1, DRAFT);

  await eraseUserDrafts('first-user');

  expect(await readStoredDraft('first-user', 1)).toBeNull();
  expect(await readStoredDraft('second-user', 1)).toEqual(DRAFT);
});

test("erasing a user's drafts includes unsaved input", async () => {
  await writeInputDraft('first-user', 'memo.1', 'New book');

  await eraseUserDrafts('first-user');

  expect(await readInputDraft('first-user', 'memo.1')).toBeNull();
});
