import { useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { IncidentMap } from "@/components/map/IncidentMap";
import { LayerSheet } from "@/components/map/LayerSheet";
import { MapStatusChips } from "@/components/map/MapStatusChips";
import { MapToolbar } from "@/components/map/MapToolbar";
import { WelcomeCard } from "@/components/org/WelcomeCard";
import { SyncIndicator } from "@/components/sync/SyncIndicator";
import { IconButton } from "@/components/ui/IconButton";
import { pickSelection, type MapSelection } from "@/domain/map/mapHit";
import { MIN_DETAIL_ZOOM } from "@/domain/overlays/overlayView";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useHomeCamera } from "@/hooks/useHomeCamera";
import { useNotificationRouting } from "@/hooks/useNotificationRouting";
import { useSheet } from "@/hooks/useSheet";
import type { MapPress } from "@/services/map/MapView";
import { selectHasMapContent, selectIsMapLoaded } from "@/store/map/mapSources";
import { showAllOnMap } from "@/store/map/mapThunks";
import { selectionChanged, selectSelection } from "@/store/map/mapViewSlice";
import { selectMembership, selectOrg } from "@/store/org/orgSelectors";
import { SelectionCard } from "./selection-card";

export function MapHomeScreen() {
  const dispatch = useAppDispatch();
  const { openSheet } = useSheet();
  const { mapRef, handleReady, handleMoveEnd } = useHomeCamera();
  const membership = useAppSelector(selectMembership);
  const org = useAppSelector(selectOrg);
  const selection = useAppSelector(selectSelection);
  const hasContent = useAppSelector(selectHasMapContent);
  const isLoaded = useAppSelector(selectIsMapLoaded);
  const [isWelcomeClosed, setIsWelcomeClosed] = useState(false);
  useNotificationRouting();

  const setSelection = (next?: MapSelection) =>
    void dispatch(selectionChanged(next));
  const openLayers = () => openSheet(<LayerSheet />);
  const showsWelcome =
    isLoaded && !hasContent && !selection && !isWelcomeClosed;

  function handlePress({ position, hits }: MapPress) {
    const picked = pickSelection(hits);
    if (picked?.kind === "summary")
      mapRef.current?.setCamera({
        center: position,
        zoom: MIN_DETAIL_ZOOM + 1,
      });
    // A Red Flag zone can fill the screen, so a tap on it first closes an open card.
    else
      setSelection(
        selection && picked?.kind === "redflag" ? undefined : picked,
      );
  }

  return (
    <Screen
      caption={isLoaded ? "Shared map" : "Loading the shared map…"}
      title={membership?.orgName ?? ""}
      leading={null}
      actions={<SyncIndicator />}
    >
      <IncidentMap
        ref={mapRef}
        onReady={handleReady}
        onPress={handlePress}
        onMoveEnd={handleMoveEnd}
      >
        <MapStatusChips onOpenLayers={openLayers} onSelect={setSelection} />
        <View className="absolute right-3 top-3 gap-2">
          <IconButton
            surface="map"
            icon="layers-outline"
            label="Layers"
            onPress={openLayers}
          />
          {hasContent && (
            <IconButton
              surface="map"
              icon="fit-to-screen-outline"
              label="Show everything"
              onPress={() => dispatch(showAllOnMap())}
            />
          )}
        </View>
        {selection && (
          <SelectionCard selection={selection} onClose={setSelection} />
        )}
        {showsWelcome && org && membership && (
          <WelcomeCard
            org={org}
            membership={membership}
            onClose={() => setIsWelcomeClosed(true)}
          />
        )}
      </IncidentMap>
      <MapToolbar />
    </Screen>
  );
}
