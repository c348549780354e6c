import {
  getImportUrlPath,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  XLSX_MIME_TYPE,
  type FileRefusal,
  type ImportUploadResult,
} from '@phone-shop/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { useConnection, useCurrentStore } from '../../data';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { throwNetworkError, toResponseError } from '../documents/file-transfer';

// Android's document providers report a CSV file under any of the types after the first.
const MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export interface UploadedFile {
  storeId: string;
  uploadId: string;
  fileName: string;
}

interface FileUpload {
  /** Null unless an upload is running. At a `fraction` of 1, the server is reading the file. */
  progress: { fileName: string; fraction: number } | null;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
}

export function useFileUpload(onUploaded: (file: UploadedFile) => void): FileUpload {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { network, pickFile, uploadFile } = useServices();
  const { token } = useConnection();
  const storeId = useCurrentStore().id;
  const [progress, setProgress] = useState<FileUpload['progress']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function sendFile(fileName: string, bytes: Uint8Array): Promise<ImportUploadResult> {
    abortController.current = new AbortController();
    setProgress({ fileName, fraction: 0 });
    const { status, body } = await uploadFile({
      url: network.apiUrl + getImportUrlPath(storeId),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
      bytes,
      signal: abortController.current.signal,
      onProgress: (fraction) => setProgress({ fileName, fraction }),
    }).catch(throwNetworkError);
    if (status !== 200) {
      throw toResponseError(status, body);
    }
    return JSON.parse(body) as ImportUploadResult;
  }

  function formatRefusal(refusal: FileRefusal): string {
    return t(`imports.fileRefusals.${refusal.cause}`, {
      ...refusal,
      maxRowCount: formatCount(MAX_IMPORT_ROW_COUNT),
      maxColumnCount: MAX_IMPORT_COLUMN_COUNT,
    });
  }

  async function chooseFile(): Promise<void> {
    setErrorMessage(null);
    try {
      const file = await pickFile({ mimeTypes: MIME_TYPES });
      if (!file) {
        return;
      }
      const result = await sendFile(file.fileName, file.bytes);
      if ('refusal' in result) {
        setErrorMessage(formatRefusal(result.refusal));
      } else {
        onUploaded({ storeId, uploadId: result.uploadId, fileName: file.fileName });
      }
    } catch (error) {
      const code = getErrorCode(error);
      const isTooLarge = code === 'PAYLOAD_TOO_LARGE';
      setErrorMessage(t(isTooLarge ? 'imports.fileRefusals.too_large' : `errors.${code}`));
    } finally {
      setProgress(null);
    }
  }

  return { progress, errorMessage, chooseFile };
}
