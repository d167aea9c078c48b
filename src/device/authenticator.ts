/** The strongest screen lock method that is enrolled. */
export type SecurityLevel = "none" | "passcode" | "weakBiometric" | "strongBiometric";

export type AuthenticationResult = "success" | "cancelled" | "lockout" | "failed";

export interface Authenticator {
  getSecurityLevel: () => Promise<SecurityLevel>;
  /** Shows the system prompt, which accepts biometrics or the passcode. Never rejects. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
}
