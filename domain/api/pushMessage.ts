import type { Alert } from "../alerts/alert";

export interface PushMessage {
  title: string;
  body: string;
  /** With a shortened timeline, to fit a 4 kB payload. */
  alert: Alert;
}
