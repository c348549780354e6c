import {
  assertFileSize,
  DomainError,
  type DocumentKey,
  type ErrorCode,
  type MutationInput,
} from '@phone-shop/domain';
import { createStore } from 'zustand/vanilla';
import type { SyncClient } from '../sync-client';
import { getRetryDelayMs, waitForDelay } from '../timing';
import { deleteUpload, insertUpload, listUploads } from './upload-records';
import type { UploadStorage, UploadTransport } from './upload-services';

// Any other error belongs to one file, which must not block the files after it.
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['SERVICE_UNAVAILABLE', 'RATE_LIMITED', 'UNAUTHORIZED'];

export type UploadState =
  | { status: 'queued' }
  | { status: 'uploading'; fraction: number }
  /** The local file is kept until a pull confirms the upload. */
  | { status: 'uploaded' }
  | { status: 'failed'; errorCode: ErrorCode };

interface UploadQueueOptions {
  syncClient: SyncClient;
  storage: UploadStorage;
  transport: UploadTransport;
}

/** Uploads each attached file, one at a time, after the server has accepted its document. */
export class UploadQueue {
  /** The state of each file that is on this phone, by document id. */
  readonly state = createStore<Record<string, UploadState | undefined>>(() => ({}));
  private readonly options: UploadQueueOptions;
  private readonly attachingDocumentIds = new Set<string>();
  private activeRun: Promise<unknown> = Promise.resolve();
  private loopController: AbortController | null = null;

  constructor(options: UploadQueueOptions) {
    this.options = options;
  }

  /** Writes the record, the file and then the document, so a crash leaves no file untracked. */
  async attachFile(
    storeId: string,
    input: MutationInput<'documents.attach'>,
    bytes: Uint8Array,
  ): Promise<void> {
    const { syncClient, storage } = this.options;
    const { documentId } = input;
    assertFileSize(bytes.length);
    this.attachingDocumentIds.add(documentId);
    try {
      await insertUpload(syncClient.database, { storeId, documentId });
      await storage.writeFile(documentId, bytes);
      this.setUploadState(documentId, { status: 'queued' });
      await syncClient.runMutation(storeId, 'documents.attach', input);
    } finally {
      this.attachingDocumentIds.delete(documentId);
    }
  }

  /** Processes the queue now and after each relevant change. Calling it again skips any backoff. */
  start(): void {
    this.stop();
    this.loopController = new AbortController();
    void this.runLoop(this.loopController.signal);
  }

  stop(): void {
    this.loopController?.abort();
    this.loopController = null;
  }

  retryUpload(documentId: string): void {
    this.setUploadState(documentId, { status: 'queued' });
    this.start();
  }

  /** Makes one pass over the queue, after any pass in progress. Rejects on a transient failure. */
  processUploads(signal = new AbortController().signal): Promise<void> {
    const run = this.activeRun.then(() => this.runPass(signal));
    this.activeRun = Promise.allSettled([run]);
    return run;
  }

  private async runLoop(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    let endWaiting = (): void => undefined;
    signal.addEventListener('abort', () => endWaiting());
    const unsubscribe = this.options.syncClient.subscribeToChanges(({ tableNames }) => {
      if (tableNames.has('document') || tableNames.has('rejectedMutation')) {
        endWaiting();
      }
    });

    while (!signal.aborted) {
      // Created before the pass, so that a change during the pass causes another one.
      const nextChange = new Promise<void>((resolve) => (endWaiting = resolve));
      try {
        await this.processUploads(signal);
        failureCount = 0;
        await nextChange;
      } catch {
        await waitForDelay(getRetryDelayMs(failureCount++), signal);
      }
    }
    unsubscribe();
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    const uploads = await listUploads(this.options.syncClient.database);
    const attachedUploads = uploads.filter(
      ({ documentId }) => !this.attachingDocumentIds.has(documentId),
    );

    for (const { storeId, documentId, action } of attachedUploads) {
      if (action === 'discard' || this.isMembershipLost(storeId)) {
        await this.discardUpload(documentId);
      } else if (!this.state.getState()[documentId]) {
        this.setUploadState(documentId, { status: 'queued' });
      }
    }
    for (const { action, ...key } of attachedUploads) {
      const isQueued = this.state.getState()[key.documentId]?.status === 'queued';
      if (action === 'send' && isQueued && !signal.aborted) {
        await this.sendFile(key, signal);
      }
    }
  }

  private isMembershipLost(storeId: string): boolean {
    const { account } = this.options.syncClient.state.getState();
    return account !== null && !account.stores.some(({ id }) => id === storeId);
  }

  private async sendFile(key: DocumentKey, signal: AbortSignal): Promise<void> {
    const { storage, transport } = this.options;
    const { documentId } = key;
    const onProgress = (fraction: number): void =>
      this.setUploadState(documentId, { status: 'uploading', fraction });
    try {
      await transport(key, { bytes: await storage.readFile(documentId), signal, onProgress });
      this.setUploadState(documentId, { status: 'uploaded' });
    } catch (error) {
      const errorCode = error instanceof DomainError ? error.code : 'INTERNAL_ERROR';
      if (TRANSIENT_ERROR_CODES.includes(errorCode)) {
        this.setUploadState(documentId, { status: 'queued' });
        throw error;
      }
      this.setUploadState(documentId, { status: 'failed', errorCode });
    }
  }

  private async discardUpload(documentId: string): Promise<void> {
    await this.options.storage.deleteFile(documentId);
    await deleteUpload(this.options.syncClient.database, documentId);
    this.state.setState(({ [documentId]: _discardedState, ...otherStates }) => otherStates, true);
  }

  private setUploadState(documentId: string, uploadState: UploadState): void {
    this.state.setState({ [documentId]: uploadState });
  }
}
