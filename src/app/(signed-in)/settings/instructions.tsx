export { InstructionsScreen as default } from '@/components/settings/InstructionsScreen';
