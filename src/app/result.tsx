export { ResultScreen as default } from '@/components/result/ResultScreen';
