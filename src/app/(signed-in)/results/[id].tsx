export { ResultScreen as default } from '@/components/tools/result/ResultScreen';
