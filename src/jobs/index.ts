// The only entrance to the queue, the records and the stored files.
export { useJobs, type Batch, type Job, type UnreadableFile } from '@/stores/jobs';

export * from './batch-facts';
export { reopenJob } from './convert-again';
export { clearHistory, deleteJobs } from './history';
export { openOffer, type ImportOptions } from './imports';
export * from './job-facts';
export { launch } from './launch';
export { renameOutput } from './outputs';
export { withPreviewDir } from './previews';
export { changeSettings } from './records/settings';
export * from './renders';
export { cancelJob, cancelJobs } from './run-job';
export { closeDrafts } from './source-copies';
export { withProbedSource } from './sources';
export { retryJob, startBatch, startJob } from './start';
export { loadSourceThumbnail, loadThumbnail, loadWaveform } from './thumbnails';
