export { checkDevice, type CheckProgress, type CheckResults } from './check-device';
export { CHECK_GROUPS, CHECKS } from './checks';
export * from './report';
export type { CheckResult } from './run-check';
