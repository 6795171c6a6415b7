export { PreviewPending } from '../PreviewPending';
