export { PairWatchScreen as default } from '@/components/settings/PairWatchScreen';
