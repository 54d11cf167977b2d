export { AnalyzeScreen as default } from '@/components/tools/photo/AnalyzeScreen';
