import { useJobs } from './queue';

export * from './job-facts';
export { withPreviewDir } from './previews';
export * from './renders';

export { useJobs };
export const { start: startJob, cancel: cancelJob, retry: retryJob, rename: renameOutput } = useJobs.getState();
