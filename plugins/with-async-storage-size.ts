import { AndroidConfig, withGradleProperties } from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

/** Sets the size limit of AsyncStorage's Android database, which defaults to 6 MB. */
export const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradleConfig;
  });
