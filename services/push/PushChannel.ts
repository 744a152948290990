import type { PushMessage } from "@/domain/api/pushMessage";
import type { Unsubscribe } from "@/domain/types";

/** The receiving side of a push vendor. The functions hold the sending side. */
export interface PushChannel {
  /** Routes this user's messages to this phone until the result is called. Retries by itself. */
  register: (userId: string) => Unsubscribe;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  onTap: (handler: (message: PushMessage) => void) => Unsubscribe;
}
