import type { SharedFile, SharingServices } from '@phone-shop/mobile/services';

export interface FakeSharingServices extends SharingServices {
  fakeSharing: { sharedFiles: SharedFile[]; sharedTexts: string[]; printedHtml: string[] };
}

/** The fake PDF of a document is its HTML, encoded as UTF-8. */
export function createFakeSharingServices(): FakeSharingServices {
  const fakeSharing: FakeSharingServices['fakeSharing'] = {
    sharedFiles: [],
    sharedTexts: [],
    printedHtml: [],
  };
  return {
    fakeSharing,
    sharing: {
      shareFile: async (file) => void fakeSharing.sharedFiles.push(file),
      shareText: async (text) => void fakeSharing.sharedTexts.push(text),
    },
    pdf: {
      renderPdf: async (html) => new TextEncoder().encode(html),
      printPdf: async (html) => void fakeSharing.printedHtml.push(html),
    },
  };
}
