export interface AppSettings {
  /** The server's origin, without a trailing slash. Release builds allow only https. */
  apiBaseUrl: string;
  /** The OAuth client IDs. The server's GOOGLE_CLIENT_IDS must list both. */
  googleClientIds: { android: string; ios: string };
  /** The pages that Plans and Settings link to. The stores require both. */
  legalUrls: { terms: string; privacy: string };
  /** Null turns crash reports off. */
  sentryDsn: string | null;
}

/** The public settings of a release build. They ship inside the app, so none is a secret. */
export const APP_SETTINGS: AppSettings = {
  apiBaseUrl: 'https://sayline.example.com',
  googleClientIds: {
    android: 'android-client-id.apps.googleusercontent.com',
    ios: 'ios-client-id.apps.googleusercontent.com',
  },
  legalUrls: {
    terms: 'https://sayline.example.com/terms',
    privacy: 'https://sayline.example.com/privacy',
  },
  sentryDsn: null,
};
