import { createFunctions } from "@/functions/createFunctions";
import { DEV_DEPENDENCIES } from "./dependencies";

// The emulator has no scheduler, so startDevBackend runs the scheduled jobs.
export const {
  api,
  ingest,
  publicSensor,
  onProfileWritten,
  onReceiptCreated,
  onAlertCreated,
  onWarningCreated,
  onUserDeleted,
} = createFunctions(DEV_DEPENDENCIES);
