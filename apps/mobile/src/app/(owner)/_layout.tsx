export { ErrorScreen as ErrorBoundary } from '../../shell/error-screen';
export { OwnerLayout as default } from '../../shell/owner-layout';

// Puts the tabs below a screen that a link or a push opens directly.
export const unstable_settings = { anchor: '(tabs)' };
