import { createChecksResponse, createTestCatalog } from '../../../test/catalogFixtures';
import { EMPTY_CHECKLIST } from './checklist';
import { clearKnownSpaceCode, createChecklistView, recordSpaceCodes } from './checklistView';
import { applyPull } from './syncRules';

function getPreviousSpaceCode(checklist, catalog) {
  return createChecklistView(checklist, catalog.getEntry).checksById[1].previousSpaceCode;
}

describe('a circle that moved', () => {
  const oldCatalog = createTestCatalog([{ spaceCodes: ['East A-01a'] }]);
  const newCatalog = createTestCatalog([{ spaceCodes: ['West B-02b'] }]);
  const checklist = recordSpaceCodes(
    applyPull(EMPTY_CHECKLIST, createChecksResponse([{ participationId: 1 }])),
    oldCatalog.getEntry,
  );

  test('is not flagged before the move', () => {
    expect(getPreviousSpaceCode(checklist, oldCatalog)).toBeNull();
  });

  test('is flagged with its previous space', () => {
    const updated = recordSpaceCodes(checklist, newCatalog.getEntry);
    expect(getPreviousSpaceCode(updated, newCatalog)).toBe('East A-01a');
  });

  test('is no longer flagged once acknowledged', () => {
    const acknowledged = recordSpaceCodes(clearKnownSpaceCode(checklist, 1), newCatalog.getEntry);
    expect(getPreviousSpaceCode(acknowledged, newCatalog)).toBeNull();
  });
});
