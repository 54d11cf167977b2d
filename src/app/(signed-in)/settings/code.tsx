export { AddEmailCodeScreen as default } from '@/components/settings/AddEmailCodeScreen';
