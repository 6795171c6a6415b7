export { BatchOutputScreen as default } from '@/components/batch/BatchOutputScreen';
