export { SignedInNavigator as default } from '@/components/navigation/SignedInNavigator';

// A link to a deeper screen opens with the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
