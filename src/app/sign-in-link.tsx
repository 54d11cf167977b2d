export { LinkScreen as default } from '@/components/sign-in/LinkScreen';
