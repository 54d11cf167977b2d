export { AddEmailScreen as default } from '@/components/settings/AddEmailScreen';
