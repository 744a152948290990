import type { FeatureCollection } from "geojson";
import { Suspense, useMemo, useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { MAP_IMAGES } from "@/constants/map/mapImages";
import { MAP_LAYERS } from "@/constants/map/mapStyle";
import { MAP_COLORS } from "@/constants/theme";
import { EMPTY_COLLECTION } from "@/domain/geo/geometry";
import { useMapCamera, useMapSources } from "@/hooks/useMap";
import { useServices } from "@/hooks/useServices";
import type { MapViewProps } from "@/services/map/MapView";

interface IncidentMapProps
  extends
    PropsWithChildren,
    Partial<Omit<MapViewProps, "sources" | "layers" | "images">> {
  draft?: FeatureCollection;
}

/** The crew's shared picture. Children float over it. */
export function IncidentMap({
  draft = EMPTY_COLLECTION,
  initialCamera,
  isRotatable = true,
  onMoveEnd,
  children,
  ...props
}: IncidentMapProps) {
  const { MapView } = useServices();
  const { camera, saveViewport } = useMapCamera();
  const [firstCamera] = useState(initialCamera ?? camera);
  const sharedSources = useMapSources();
  const sources = useMemo(
    () => ({ ...sharedSources, draft }),
    [sharedSources, draft],
  );

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_COLORS.background }}
    >
      <Suspense>
        <MapView
          {...props}
          sources={sources}
          layers={MAP_LAYERS}
          images={MAP_IMAGES}
          initialCamera={firstCamera}
          isRotatable={isRotatable}
          onMoveEnd={(viewport) => {
            onMoveEnd?.(viewport);
            saveViewport(viewport);
          }}
        />
      </Suspense>
      {children}
    </View>
  );
}
