import { i18n } from '../src/locales';
import { createChecksResponse, createTestCatalog } from './catalogFixtures';

const LISTINGS = [
  { spaceCodes: ['East A-01a'] },
  { spaceCodes: ['West B-01a'] },
  { spaceCodes: ['South C-01a'] },
  {},
];

/** @returns {import('../src/utils/export/exportRows').ExportSource} */
export function createExportSource(checks, items, catalog = createTestCatalog(LISTINGS)) {
  return { ...createChecksResponse(checks, items), catalog, t: i18n.t, language: 'en' };
}
