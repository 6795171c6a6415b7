export { RootStack as default } from '@/components/navigation/RootStack';

// A reload on any other screen still has Home to go back to.
export const unstable_settings = { anchor: '(tabs)' };
