import { z } from "zod";
import { overlayLayerSchema } from "@/domain/overlays/overlay";

/** What the simulator panel can change on the server's side. */
export const backendControlsSchema = z.object({
  failingLayers: z.array(overlayLayerSchema).default([]),
  wifiFeed: z.enum(["normal", "gusting", "stopped"]).default("normal"),
});
export type BackendControls = z.infer<typeof backendControlsSchema>;
