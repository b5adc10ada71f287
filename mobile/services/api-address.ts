/** Fixed when the app is bundled. Empty if it was not given. */
export const API_ADDRESS: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
