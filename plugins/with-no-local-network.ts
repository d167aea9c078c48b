import { withInfoPlist } from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

/** Removes the Info.plist entries with which a development build finds and reaches Metro. */
export const withNoLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSAppTransportSecurity;
    delete plistConfig.modResults.NSBonjourServices;
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    return plistConfig;
  });
