export interface MicrophonePermission {
  /** Never shows the system dialog. */
  isGranted(): Promise<boolean>;
  /** Shows the system dialog when the system allows it. Resolves to true when granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}
