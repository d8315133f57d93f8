// Expo inlines each `process.env.EXPO_PUBLIC_*` reference at build time. See `.env.example`.
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

export const ENVIRONMENT_SETTINGS = {
  firebase: apiKey && projectId ? { apiKey, projectId } : null,
  supportPhone: process.env.EXPO_PUBLIC_SUPPORT_PHONE || null,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
};
