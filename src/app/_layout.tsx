export { RootLayout as default } from '@/features/shell/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/features/shell/ErrorScreen';

/** Puts Home beneath a route that launches the app, so that Android's Back does not exit. */
export const unstable_settings = { anchor: 'index' };
