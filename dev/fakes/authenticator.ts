import type { AuthenticationResult, Authenticator } from "../../src/device/authenticator";
import type { World } from "./world/world";

export async function showAuthenticationPrompt(
  world: World,
  promptMessage: string,
): Promise<AuthenticationResult> {
  if (world.settings.values.securityLevel === "none") return "failed";
  const { button } = await world.prompts.showPrompt("authenticate", promptMessage);
  return button === "Authenticate" ? (world.authenticationFailure ?? "success") : "cancelled";
}

export function createFakeAuthenticator(world: World): Authenticator {
  return {
    getSecurityLevel: async () => world.settings.values.securityLevel,
    authenticateOwner: (promptMessage) => showAuthenticationPrompt(world, promptMessage),
  };
}
