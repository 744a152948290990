import { defineString, projectID } from "firebase-functions/params";
import { createFunctions } from "./createFunctions";
import { PUBLIC_PROVIDER_URLS } from "./overlays/providerSettings";

const providerContact = defineString("PROVIDER_CONTACT", {
  description:
    "An e-mail address for the User-Agent header, which the weather providers require.",
});

export const {
  api,
  ingest,
  publicSensor,
  checkSilence,
  refreshOverlay,
  onProfileWritten,
  onReceiptCreated,
  onAlertCreated,
  onWarningCreated,
  onUserDeleted,
} = createFunctions({
  getBaseUrl: () =>
    `https://us-central1-${projectID.value()}.cloudfunctions.net`,
  getProviderSettings: () => ({
    urls: PUBLIC_PROVIDER_URLS,
    userAgent: `Flankvane (${providerContact.value()})`,
  }),
});
