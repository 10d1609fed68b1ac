/** Where `npm run dev` serves the phone app's browser preview. */
export const PREVIEW_URL = 'http://localhost:8082';
