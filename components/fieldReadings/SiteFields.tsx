import { View } from "react-native";
import type { ReadingDraft } from "@/domain/fieldReadings/readingDraft";
import { ASPECTS, type FuelSite } from "@/domain/weather/fuelMoistureWorksheet";
import { ChipGroup } from "../ui/ChipGroup";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

const SHADING_CHOICES = [
  { value: "unshaded", label: "Unshaded" },
  { value: "shaded", label: "Shaded" },
] as const;
const ASPECT_CHOICES = ASPECTS.map((aspect) => ({
  value: aspect,
  label: aspect,
}));
const SLOPE_CHOICES = [
  { value: "gentle", label: "0–30%" },
  { value: "steep", label: "31% or more" },
] as const;
const ELEVATION_CHOICES = [
  { value: "below", label: "Below" },
  { value: "level", label: "Level" },
  { value: "above", label: "Above" },
] as const;

export function SiteFields({
  draft: { usesCorrections, site },
  onChange,
}: {
  draft: ReadingDraft;
  onChange: (changes: Partial<ReadingDraft>) => void;
}) {
  const updateSite = (changes: FuelSite) =>
    onChange({ site: { ...site, ...changes } });
  return (
    <View className="gap-3">
      <SwitchRow
        icon="book-open-outline"
        title="Pocket guide corrections"
        subtitle="FDFM and PIG for this site's shade and slope."
        isOn={usesCorrections}
        onChange={(isOn) => onChange({ usesCorrections: isOn })}
      />
      {usesCorrections && (
        <>
          <ChipGroup
            label="Shading"
            choices={SHADING_CHOICES}
            value={site.shading ?? "unshaded"}
            onChange={(shading) => updateSite({ shading })}
          />
          <ChipGroup
            label="Aspect"
            choices={ASPECT_CHOICES}
            value={site.aspect}
            onChange={(aspect) => updateSite({ aspect })}
          />
          <ChipGroup
            label="Slope"
            choices={SLOPE_CHOICES}
            value={site.slope}
            onChange={(slope) => updateSite({ slope })}
          />
          <ChipGroup
            label="The fire, against you"
            choices={ELEVATION_CHOICES}
            value={site.relativeElevation ?? "level"}
            onChange={(relativeElevation) => updateSite({ relativeElevation })}
          />
          <Text variant="small" color="muted">
            Shaded is half or more canopy or cloud. Level is within 1,000 ft. An
            unset aspect or slope takes the driest case.
          </Text>
        </>
      )}
    </View>
  );
}
