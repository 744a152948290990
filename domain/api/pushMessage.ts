import type { Alert } from "../alerts/alert";
import type { CrewWarning } from "../alerts/crewWarning";

/** An alert has a shortened timeline, to fit a 4 kB payload. */
export type PushPayload =
  | { collection: "alerts"; record: Alert }
  | { collection: "warnings"; record: CrewWarning };

export type PushMessage = PushPayload & { title: string; body: string };
