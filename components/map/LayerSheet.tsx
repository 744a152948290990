import { Fragment } from "react";
import type { IconName } from "@/constants/icons";
import { OVERLAY_LAYERS } from "@/domain/overlays/overlay";
import type { MapLayerToggle } from "@/domain/preferences";
import { usePreferences } from "@/hooks/usePreferences";
import { useSheet } from "@/hooks/useSheet";
import { ChipGroup } from "../ui/ChipGroup";
import { Divider } from "../ui/Divider";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { LegendSheet } from "./LegendSheet";
import { OverlayLayerRow } from "./OverlayLayerRow";

const CREW_LAYERS: { layer: MapLayerToggle; title: string; icon: IconName }[] =
  [
    { layer: "myDrawings", title: "My drawings", icon: "draw" },
    {
      layer: "crewDrawings",
      title: "The crew's drawings",
      icon: "account-group-outline",
    },
    { layer: "pins", title: "Pins", icon: "map-marker-outline" },
    { layer: "partners", title: "Partners' data", icon: "handshake-outline" },
  ];

const HOTSPOT_WINDOWS = [
  { value: 24, label: "24 h" },
  { value: 72, label: "72 h" },
] as const;

export function LayerSheet() {
  const { openSheet } = useSheet();
  const { hiddenLayers, hotspotWindowHours, toggleLayer, updatePreferences } =
    usePreferences();
  return (
    <Sheet title="Layers">
      {OVERLAY_LAYERS.map((layer) => (
        <Fragment key={layer}>
          <OverlayLayerRow layer={layer}>
            {layer === "hotspots" && (
              <ChipGroup
                isCompact
                label="Hotspot window"
                choices={HOTSPOT_WINDOWS}
                value={hotspotWindowHours}
                onChange={(hours) =>
                  updatePreferences({ hotspotWindowHours: hours })
                }
              />
            )}
          </OverlayLayerRow>
          <Divider />
        </Fragment>
      ))}
      {CREW_LAYERS.map(({ layer, ...row }) => (
        <SwitchRow
          key={layer}
          {...row}
          isOn={!hiddenLayers.includes(layer)}
          onChange={() => toggleLayer(layer)}
        />
      ))}
      <Divider />
      <ListRow
        icon="map-legend"
        title="Legend"
        subtitle="What the lines, markers and halos mean."
        onPress={() => openSheet(<LegendSheet />)}
      />
    </Sheet>
  );
}
