import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, SharingServices } from '../services';

// A4 in points. `margins` applies on iOS; Android reads the template's @page rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};
const PRINT_CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** On Android the receiving app reads the file after the sheet closes, so it is deleted later. */
export function clearSharedFiles(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(clearSharedFiles(), fileName.replace(/[^\w.-]+/g, '-'));
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function renderPdf(html: string): Promise<Uint8Array> {
  const { uri } = await Print.printToFileAsync({ html, ...PAGE_OPTIONS });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function printPdf(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, ...PAGE_OPTIONS });
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED_ERROR_CODE) {
      throw error;
    }
  }
}

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export const nativeSharingServices: SharingServices = {
  sharing: { shareFile, shareText },
  pdf: { renderPdf, printPdf },
};
