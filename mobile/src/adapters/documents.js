import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../constants/paper';

// Only iOS reads `margins`. Android takes them from the document's `@page` rule.
const PAGE_OPTIONS = {
  width: PAGE_WIDTH_PT,
  height: PAGE_HEIGHT_PT,
  margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
};

/** iOS rejects with this code when the user closes the print dialog. Android resolves. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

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
      await Print.printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_OPTIONS });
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
