import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * Each share function resolves when the share sheet closes, whether or not the owner shared.
 * @typedef {object} Files
 * @property {(file: { fileName: string, mimeType: string, text: string }) => Promise<void>} shareFile
 * @property {(file: { fileName: string, html: string }) => Promise<void>} sharePdf
 * @property {(text: string) => Promise<void>} shareText
 * @property {() => Promise<{ sizeBytes: number, readText: () => Promise<string> } | null>} pickFile
 *   Resolves to null when the owner cancels.
 */

// In points. iOS ignores the stylesheet's @page rule, and Android ignores this option.
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** @type {Files} */
export const files = {
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    // The printed file's name is a UUID.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile() {
    // No type filter: messengers and drives often label a .json file as something else.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
