export interface AppLock {
  /** Asks for a fingerprint, face or passcode. `notEnrolled` means that the device has none. */
  authenticate(promptMessage: string): Promise<"verified" | "refused" | "notEnrolled">;
}
