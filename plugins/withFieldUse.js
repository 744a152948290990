const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
} = require("expo/config-plugins");

const WATCH_SERVICE_NAME =
  "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const STORAGE_LIMIT_PROPERTY = "AsyncStorage_db_size_in_MB";

/** The Bluetooth plugin declares the location permissions a second time, which Google Play rejects. */
function removeDuplicateLocationPermissions({ manifest }) {
  manifest["uses-permission-sdk-23"] = ["COARSE", "FINE"].map((accuracy) => ({
    $: {
      "android:name": `android.permission.ACCESS_${accuracy}_LOCATION`,
      "tools:node": "remove",
    },
  }));
}

function declareWatchService(androidManifest) {
  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const otherServices = (application.service ?? []).filter(
    ({ $ }) => $["android:name"] !== WATCH_SERVICE_NAME,
  );
  application.service = [
    ...otherServices,
    {
      $: {
        "android:name": WATCH_SERVICE_NAME,
        "android:foregroundServiceType": "connectedDevice",
      },
    },
  ];
}

/** The Android settings that watch mode and offline work need. */
module.exports = function withFieldUse(initialConfig) {
  const config = withAndroidManifest(initialConfig, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    removeDuplicateLocationPermissions(mod.modResults);
    declareWatchService(mod.modResults);
    return mod;
  });
  return withGradleProperties(config, (mod) => {
    const otherProperties = mod.modResults.filter(
      ({ key }) => key !== STORAGE_LIMIT_PROPERTY,
    );
    mod.modResults = [
      ...otherProperties,
      { type: "property", key: STORAGE_LIMIT_PROPERTY, value: "64" },
    ];
    return mod;
  });
};
