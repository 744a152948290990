import { EmptyState } from "../ui/EmptyState";
import { Screen } from "./Screen";

/** For a record that was removed while its screen was open. */
export function MissingScreen({ noun }: { noun: "sensor" | "alert" }) {
  return (
    <Screen caption={noun} title="Not available">
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title={`This ${noun} is not on this phone`}
        message="It has been removed, is no longer shared, or has not arrived yet."
      />
    </Screen>
  );
}
