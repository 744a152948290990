import type { Unsubscribe } from "@/domain/types";

export interface Network {
  /** A hint only: a connected network may still not reach the server. May repeat a value. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
