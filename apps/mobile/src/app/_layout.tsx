export { CrashScreen as ErrorBoundary } from '../features/navigation/fallback-screens';
export { RootLayout as default } from '../features/navigation/root-layout';
