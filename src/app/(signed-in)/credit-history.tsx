export { CreditHistoryScreen as default } from '@/components/store/CreditHistoryScreen';
