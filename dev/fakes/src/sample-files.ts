// A 240 by 240 PNG of a blue phone.
const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAPAAAADwAgMAAABDOwEBAAAADFBMVEV/ptbj5usUFhtFWHIllL9lAAAACXBIWXMAAAsT' +
  'AAALEwEAmpwYAAABmklEQVRoge2asW3DQAxFvyWoSeHOy6jSCCp0+2SUlAaTIiN4HlfZwEEYQLiTGITUyU6K/0rDD+fj' +
  '/e+KSBWAcgwEv19AOQiiQg7lIIgKOZSDICrkUA6CqJBDeQYlhxQY2LCQ0fnlaenCPgOug384GuaHaw5eeTJk+5C0ZrTk' +
  'k1MeLLlzyoDz0nBe2bw0dpZHWz7dX/4adnu7OMYNW+7lbbt8lddtMoBWRC6/PzRMuRGR563yUUTet8pPIvJCGY+ZdlPz' +
  'zm1NwmBk2y/361b55XbdZ7+s3D6wWT6W947JfTnxmHwtgxKTpaxlSG5FivcKyY2InCk/aNqoeWdUJayvyfaxplWo6fMC' +
  'ygoHpizTwZDkMCQKQzLDf0+FxVBgw5AoDInCkMywGAqLocCGIVEYEoUhmWExFBZDgQ1DojAkCkMyw2IoLIYCG4ZEYUjq' +
  'QzLYcvfP5b/bZJlsOd1frlo6SlXrTqNzXmn3Fa/kvHLaf61t8v3qtP8qX6paInQC7xcpf8OBBUFUyKEcBFEhh3IQRIUc' +
  'ykEQFXIopxif+ejWuHVtRPUAAAAASUVORK5CYII=';

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

function toBytes(binaryText: string): Uint8Array {
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

export const SAMPLE_PHOTO = { fileName: 'photo.png', bytes: toBytes(atob(PHOTO_BASE64)) };
export const SAMPLE_PDF = { fileName: 'fatura.pdf', bytes: toBytes(BLANK_PDF) };
