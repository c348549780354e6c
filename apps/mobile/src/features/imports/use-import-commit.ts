import type { ImportPreview } from '@phone-shop/domain';
import { useState } from 'react';
import { useConnection } from '../../data';
import { useServices } from '../../services';
import type { UploadedFile } from './use-file-upload';

export interface CommitProgress {
  preview: ImportPreview;
  commitId: string;
  /** The index of the first batch that the server has not confirmed. */
  batchIndex: number;
  addedCount: number;
  status: 'running' | 'failed' | 'finished';
  error?: unknown;
}

interface ImportCommit {
  progress: CommitProgress | null;
  startCommit: (preview: ImportPreview) => Promise<void>;
  resumeCommit: (progress: CommitProgress) => Promise<void>;
  clearProgress: () => void;
}

export function useImportCommit({ storeId, uploadId }: UploadedFile): ImportCommit {
  const { api, syncClient } = useConnection();
  const { random, playHaptic } = useServices();
  const [progress, setProgress] = useState<CommitProgress | null>(null);

  async function commitNextBatch(current: CommitProgress): Promise<CommitProgress> {
    const { preview, commitId, batchIndex } = current;
    const input = { ...preview.settings, storeId, uploadId, commitId, batchIndex };
    const { addedCount } = await api.imports.commit.mutate(input);
    return { ...current, batchIndex: batchIndex + 1, addedCount: current.addedCount + addedCount };
  }

  async function resumeCommit(initial: CommitProgress): Promise<void> {
    let current: CommitProgress = { ...initial, status: 'running' };
    try {
      while (current.batchIndex < current.preview.batchCount) {
        setProgress(current);
        current = await commitNextBatch(current);
      }
      setProgress({ ...current, status: 'finished' });
      playHaptic('success');
    } catch (error) {
      setProgress({ ...current, status: 'failed', error });
      playHaptic('error');
    }
    syncClient.loop.scheduleSync(storeId);
  }

  function startCommit(preview: ImportPreview): Promise<void> {
    const commitId = random.createId();
    return resumeCommit({ preview, commitId, batchIndex: 0, addedCount: 0, status: 'running' });
  }

  return { progress, startCommit, resumeCommit, clearProgress: () => setProgress(null) };
}
