import type { SharingServices } from '@phone-shop/mobile/services';

function downloadFile(fileName: string, content: Uint8Array | string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  link.download = fileName;
  link.click();
}

/** Also downloads whatever is shared or printed, so that it can be inspected in the browser. */
export function addDownloads({ sharing, pdf }: SharingServices): SharingServices {
  return {
    sharing: {
      shareFile(file) {
        const isFakePdf =
          file.mimeType === 'application/pdf' && file.bytes[0] === '<'.charCodeAt(0);
        downloadFile(isFakePdf ? `${file.fileName}.html` : file.fileName, file.bytes);
        return sharing.shareFile(file);
      },
      shareText(text) {
        downloadFile('message.txt', text);
        return sharing.shareText(text);
      },
    },
    pdf: {
      ...pdf,
      printPdf(html) {
        downloadFile('document.html', html);
        return pdf.printPdf(html);
      },
    },
  };
}
