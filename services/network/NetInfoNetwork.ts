import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Network } from "./Network";

export function createNetInfoNetwork(): Network {
  // By default NetInfo pings a Google address. Configuring drops listeners, so it comes first.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
