export const DEV_PASSWORD = "cedar-ridge-2027";

export const DEV_LOGINS = {
  lookout: {
    displayName: "Sam Okafor",
    description: "Lookout with a Bluetooth sensor",
  },
  supervisor: {
    displayName: "Dana Reyes",
    description: "Division supervisor, admin",
  },
  sawyer: { displayName: "Mei Tanaka", description: "Crew member" },
  engine: { displayName: "Luis Ortega", description: "Engine boss" },
  recruit: { displayName: "Jo Whitfield", description: "Waiting for approval" },
  partner: {
    displayName: "Priya Nair",
    description: "Admin of a partner agency",
  },
  owner: {
    displayName: "Walt Brandt",
    description: "Ranch owner with two Wi-Fi sensors",
  },
};

/** Also the user's id. */
export type DevLoginId = keyof typeof DEV_LOGINS;

export const getDevEmail = (loginId: string) => `${loginId}@example.org`;

export const DEV_WIFI_NETWORKS = [
  { ssid: "ICP Starlink", rssi: -52, password: "firecamp" },
  { ssid: "Engine 41", rssi: -71, password: "firecamp" },
];

/** The scripted sensor that the seed knows as Ridge Lookout. */
export const LOOKOUT_SENSOR_SERIAL = "WX-0042";
