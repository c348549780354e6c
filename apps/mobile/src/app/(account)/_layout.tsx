export { AccountLayout as default } from '../../features/navigation/account-layout';

// A deep link opens above the tabs, so its screen has a back button.
export const unstable_settings = { anchor: '(tabs)' };
