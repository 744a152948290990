import { once } from "es-toolkit";
import { runWith } from "firebase-functions/v1";
import {
  onDocumentCreated,
  onDocumentWritten,
} from "firebase-functions/v2/firestore";
import { onCall, onRequest } from "firebase-functions/v2/https";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { mapOverlayLayers } from "@/domain/overlays/overlay";
import {
  copyDisplayName,
  removeDeletedUser,
} from "./accounts/accountOperations";
import { recordFirstReceipt, recordReceipt } from "./alerts/firstReceipt";
import { pushWarning } from "./alerts/pushAlerts";
import { handleApiRequest } from "./api/handleApiRequest";
import { createServerContext } from "./createServerContext";
import { OVERLAY_PROVIDERS, refreshOverlay } from "./overlays/refreshOverlay";
import { handlePublicRequest } from "./publicPage/handlePublicRequest";
import { checkSilence } from "./sensors/checkSilence";
import { handleIngestRequest } from "./sensors/handleIngestRequest";
import type { ServerDependencies } from "./ServerContext";

export function createFunctions(dependencies: ServerDependencies) {
  const getContext = once(() => createServerContext(dependencies));
  return {
    // One callable for all operations, so that the app's heartbeat keeps them all warm.
    api: onCall({ timeoutSeconds: 300 }, (request) =>
      handleApiRequest(getContext(), request),
    ),
    ingest: onRequest((request, response) =>
      handleIngestRequest(getContext(), request, response),
    ),
    publicSensor: onRequest({ maxInstances: 10 }, (request, response) =>
      handlePublicRequest(getContext(), request, response),
    ),

    checkSilence: onSchedule("every 1 minutes", () =>
      checkSilence(getContext()),
    ),
    refreshOverlay: mapOverlayLayers((layer) =>
      onSchedule(
        {
          schedule: `every ${OVERLAY_PROVIDERS[layer].intervalMinutes} minutes`,
          memory: "1GiB",
          timeoutSeconds: 300,
          maxInstances: 1,
          concurrency: 1,
        },
        () => refreshOverlay(getContext(), layer),
      ),
    ),

    onProfileWritten: onDocumentWritten("users/{id}", ({ params }) =>
      copyDisplayName(getContext(), params.id),
    ),
    onReceiptCreated: onDocumentCreated("receipts/{id}", ({ params }) =>
      recordReceipt(getContext(), params.id),
    ),
    onAlertCreated: onDocumentCreated("alerts/{id}", ({ params }) =>
      recordFirstReceipt(getContext(), params.id),
    ),
    onWarningCreated: onDocumentCreated("warnings/{id}", ({ params }) =>
      pushWarning(getContext(), params.id),
    ),
    // Retried, because nobody is left to repeat a sole member's deletion.
    onUserDeleted: runWith({ timeoutSeconds: 540, failurePolicy: true })
      .auth.user()
      .onDelete(({ uid }) => removeDeletedUser(getContext(), uid)),
  };
}
