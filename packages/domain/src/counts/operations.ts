import { cancelCount, pauseCount, resumeCount } from './change-count-status';
import { getActiveCount, getCount, listCounts } from './count-summaries';
import { finishCount } from './finish-count';
import { getCountReport, listCountRows } from './get-count-report';
import { getScan } from './get-scan';
import { recordScan } from './record-scan';
import { startCount } from './start-count';
import { undoScan } from './undo-scan';

export const countQueries = {
  'counts.get': getCount,
  'counts.getActive': getActiveCount,
  'counts.getScan': getScan,
  'counts.list': listCounts,
  'counts.listRows': listCountRows,
  'counts.report': getCountReport,
};

export const countMutations = {
  'counts.cancel': cancelCount,
  'counts.finish': finishCount,
  'counts.pause': pauseCount,
  'counts.resume': resumeCount,
  'counts.scan': recordScan,
  'counts.start': startCount,
  'counts.undoScan': undoScan,
};
