import { Screen } from "@/components/layout/Screen";
import { OfflineAreaCard } from "@/components/offlineAreas/OfflineAreaCard";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { Notice } from "@/components/ui/Notice";
import { countTilePacks } from "@/domain/offlineAreas/areaEstimate";
import {
  MAX_AREA_BYTES,
  MAX_AREA_COUNT,
  MAX_AREA_ZOOM,
  MAX_TILE_PACKS,
  type OfflineArea,
} from "@/domain/offlineAreas/offlineArea";
import { formatMegabytes } from "@/domain/text";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { boundsRequested } from "@/store/map/mapViewSlice";
import { selectOfflineAreas } from "@/store/offlineAreas/offlineAreasSlice";
import type { ScreenProps } from "../navigation/routes";

export function OfflineAreasScreen({
  navigation,
}: ScreenProps<"OfflineAreas">) {
  const dispatch = useAppDispatch();
  const areas = useAppSelector(selectOfflineAreas);
  const limits = `Up to ${MAX_AREA_COUNT} areas, each at most ${formatMegabytes(MAX_AREA_BYTES)} and zoom ${MAX_AREA_ZOOM}. Together they share Mapbox's ${MAX_TILE_PACKS} map packs; ${countTilePacks(areas)} are in use.`;

  function showOnMap({ bounds }: OfflineArea) {
    dispatch(boundsRequested(bounds));
    navigation.popTo("Map");
  }

  return (
    <Screen caption="On this phone" title="Offline areas">
      <CardList
        items={areas}
        getKey={({ id }) => id}
        renderCard={(area) => (
          <OfflineAreaCard
            key={area.id}
            area={area}
            onShow={() => showOnMap(area)}
          />
        )}
        header={<Notice message={limits} />}
        emptyState={
          <EmptyState
            icon="download-box-outline"
            title="No areas yet"
            message="Download one before you lose the signal. It keeps the map, hotspots, perimeters, Red Flag areas and wind."
          />
        }
      />
      <FloatingButton
        icon="plus"
        label="New area"
        onPress={() => navigation.navigate("NewOfflineArea")}
      />
    </Screen>
  );
}
