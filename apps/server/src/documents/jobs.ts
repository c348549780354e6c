import type { DocumentKey } from '@phone-shop/domain';
import type { Job } from '../jobs/job';
import { deleteDocumentFiles } from './document-files';

/** The triggers on the `document` table add this job by its name. */
export const deleteDocumentFilesJob: Job<DocumentKey> = {
  name: 'deleteDocumentFiles',
  runJob: deleteDocumentFiles,
};

export const documentJobs = [deleteDocumentFilesJob];
