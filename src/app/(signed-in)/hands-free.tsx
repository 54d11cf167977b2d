export { HandsFreeScreen as default } from '@/components/voice/HandsFreeScreen';
