import Papa from 'papaparse';
import { createExportSource } from '../../../test/exportFixtures';
import { formatChecklistCsv } from './checklistCsv';

function exportAndReadMemo(memo) {
  const text = formatChecklistCsv(createExportSource([{ participationId: 1, memo }]));
  return Papa.parse(text, { header: true }).data[0].Memo;
}

test('has a record per item, and one for a check without items', () => {
  const checks = [
    { participationId: 1, circleName: 'Lamp', visited: true },
    { participationId: 2, circleName: 'Books', memo: 'Say hello' },
  ];
  const items = [
    { participationId: 1, title: 'Zine', quantity: 2, status: 'bought' },
    { participationId: 1, title: 'Pin' },
  ];

  expect(formatChecklistCsv(createExportSource(checks, items)).split('\r\n')).toEqual([
    '\uFEFFDay,Stop,Space,Circle,Color,Visited,Memo,Item,Price (yen),Quantity,Total (yen),Status',
    '1,,East A-01a,Lamp,Red,Visited,,Zine,500,2,1000,Bought',
    '1,,East A-01a,Lamp,Red,Visited,,Pin,500,1,500,To buy',
    '1,1,West B-01a,Books,Red,,Say hello,,,,,',
  ]);
});

test('keeps commas, quotes and line breaks', () => {
  expect(exportAndReadMemo('新刊, "𠮷"\n2冊')).toBe('新刊, "𠮷"\n2冊');
});

test.each(['=1+1', '+1', '-1', '@name', ' =1', '＝1', '=1\n+2'])('%j cannot run as a formula', (memo) => {
  expect(exportAndReadMemo(memo)).toBe(`'${memo}`);
});
