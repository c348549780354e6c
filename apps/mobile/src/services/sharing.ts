export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SharingServices {
  /** Each method opens the system share sheet, and also resolves if the user cancels it. */
  sharing: {
    shareFile(file: SharedFile): Promise<void>;
    shareText(text: string): Promise<void>;
  };
  /** `html` is a complete document for A4 paper. */
  pdf: {
    renderPdf(html: string): Promise<Uint8Array>;
    printPdf(html: string): Promise<void>;
  };
}
