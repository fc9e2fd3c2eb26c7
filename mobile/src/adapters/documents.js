import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../constants/paper';

const PAGE_SIZE = { width: PAGE_WIDTH_PT, height: PAGE_HEIGHT_PT };
const PAGE_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

/** iOS rejects with this code when the user closes the print dialog. Android resolves. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function createPrintOptions(html) {
  // Without `textZoom`, Android's WebView applies the phone's text size setting to the printed page.
  if (Platform.OS === 'android') return { ...PAGE_SIZE, html, textZoom: 100 };

  // iOS positions the content by `margins`. WebKit would subtract the document's `@page` margin from that area again.
  const htmlWithoutMargin = html.replace('</head>', '<style>@page { margin: 0; }</style></head>');
  return { ...PAGE_SIZE, html: htmlWithoutMargin, margins: PAGE_MARGINS };
}

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared-documents');
}

function prepareSharedFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Opens the system's print or share dialog. Closing a dialog is not an error. */
export const documents = {
  async printHtml({ html }) {
    try {
      await Print.printAsync(createPrintOptions(html));
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await Print.printToFileAsync(createPrintOptions(html));
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareSharedFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  /** A shared file outlives its dialog, because on Android the receiving app may read it later. */
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
