export { AnalysisScreen as default } from '@/components/tools/photo/AnalysisScreen';
