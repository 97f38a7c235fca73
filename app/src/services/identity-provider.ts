export interface IdentityProvider {
  /** Runs Google sign-in. Resolves to the ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}
