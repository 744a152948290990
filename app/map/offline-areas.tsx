import { Screen } from "@/components/layout/Screen";
import { OfflineAreaCard } from "@/components/offlineAreas/OfflineAreaCard";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import {
  MAX_AREA_COUNT,
  type OfflineArea,
} from "@/domain/offlineAreas/offlineArea";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { boundsRequested } from "@/store/map/mapViewSlice";
import { selectOfflineAreas } from "@/store/offlineAreas/offlineAreasSlice";
import type { ScreenProps } from "../navigation/routes";

export function OfflineAreasScreen({
  navigation,
}: ScreenProps<"OfflineAreas">) {
  const dispatch = useAppDispatch();
  const areas = useAppSelector(selectOfflineAreas);

  function showOnMap({ bounds }: OfflineArea) {
    dispatch(boundsRequested(bounds));
    navigation.popTo("Map");
  }

  return (
    <Screen
      caption={`${areas.length} of ${MAX_AREA_COUNT} on this phone`}
      title="Offline areas"
    >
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
