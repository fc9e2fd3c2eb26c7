import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { documents } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const HTML = '<head><style>@page { margin: 28pt; }</style></head>';

afterEach(() => jest.restoreAllMocks());

test('iOS takes the page margins from the options alone', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await documents.printHtml({ html: HTML });

  expect(printAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    html: '<head><style>@page { margin: 28pt; }</style><style>@page { margin: 0; }</style></head>',
    margins: { top: 28, right: 28, bottom: 28, left: 28 },
  });
});

test("Android prints the document at 100% regardless of the phone's text size", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await documents.printHtml({ html: HTML });

  expect(printAsync).toHaveBeenLastCalledWith({ width: 595, height: 842, html: HTML, textZoom: 100 });
});
