import type { ServerDependencies } from "@/functions/ServerContext";
import { FUNCTIONS_URL, STAND_IN_URL } from "@/test/emulator/addresses";
import { getProviderUrls } from "@/test/providers/createProviderApp";

export const DEV_DEPENDENCIES: ServerDependencies = {
  getBaseUrl: () => FUNCTIONS_URL,
  getProviderSettings: () => ({
    urls: getProviderUrls(`${STAND_IN_URL}/providers`),
    userAgent: "Flankvane (dev)",
    retryDelayScale: 0,
  }),
  push: {
    async send(userId, message) {
      await fetch(`${STAND_IN_URL}/push/${userId}`, {
        method: "POST",
        body: JSON.stringify(message),
      });
    },
  },
};
