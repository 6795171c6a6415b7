export const TIMED_NOTICES = {};
