export { CodeScreen as default } from '@/components/sign-in/CodeScreen';
