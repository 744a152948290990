import * as logger from "firebase-functions/logger";
import type { OverlayLayer } from "@/domain/overlays/overlay";
import { getNextVersion } from "@/domain/sync/versions";
import type { ServerContext } from "../ServerContext";
import { hotspotProvider } from "./hotspots";
import { lightningProvider } from "./lightning";
import { createHttpClient, type OverlayProvider } from "./OverlayProvider";
import { perimeterProvider } from "./perimeters";
import { loadPublishedFeatures, publishLayer } from "./publishLayer";
import { redFlagProvider } from "./redFlag";
import { windProvider } from "./wind";

export const OVERLAY_PROVIDERS: Record<OverlayLayer, OverlayProvider> = {
  hotspots: hotspotProvider,
  perimeters: perimeterProvider,
  redflag: redFlagProvider,
  wind: windProvider,
  lightning: lightningProvider,
};

/** A failure keeps the published layer, and records the error beside it. */
export async function refreshOverlay(
  context: ServerContext,
  layer: OverlayLayer,
): Promise<void> {
  const { collections } = context;
  const provider = OVERLAY_PROVIDERS[layer];
  const settings = context.getProviderSettings();
  const now = context.getTime();
  const manifest = (await collections.overlays.doc(layer).get()).data() ?? {
    id: layer,
    cells: [],
    updatedAt: 0,
  };
  try {
    const result = await provider.fetchLayer({
      http: createHttpClient(settings),
      settings,
      collections,
      now,
      cursors: manifest.cursors ?? {},
      loadPublishedFeatures: () => loadPublishedFeatures(context, manifest),
    });
    await publishLayer(context, manifest, result, now);
  } catch (error) {
    logger.warn(`Refreshing overlay ${layer} failed: ${String(error)}`);
    await collections.overlays.doc(layer).set({
      ...manifest,
      error: `${provider.name} gave no usable answer.`,
      updatedAt: getNextVersion(manifest, now),
    });
  }
}
