export { MediaScreen as default } from '@/components/library/MediaScreen';
