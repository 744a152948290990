import { groupBy, uniq } from "es-toolkit";
import { useState } from "react";
import {
  CATEGORIES_BY_KIND,
  CATEGORY_LABELS,
  FEATURE_KINDS,
  type FeatureCategory,
  type FeatureKind,
} from "@/domain/features/categories";
import type { ImportPreview } from "@/domain/mapFiles/readMapFile";
import { formatCount, formatList, truncateText } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { ChipGroup } from "../ui/ChipGroup";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

type CategoryChoices = Record<FeatureKind, FeatureCategory>;

/** An unknown outline must never become a safety zone by default. */
const DEFAULT_CATEGORIES: CategoryChoices = {
  line: "other",
  zone: "other",
  vector: "other",
  marker: "other",
};

export function ImportSheet({
  preview: { fileName, shapes, skipped },
  onImport,
}: {
  preview: ImportPreview;
  onImport: (categories: CategoryChoices) => Promise<void>;
}) {
  const [categories, setCategories] = useState(DEFAULT_CATEGORIES);
  const { run, isBusy, error } = useAction(() => onImport(categories), {
    successMessage: "Added to the map",
  });
  const groups = FEATURE_KINDS.map((kind) => ({
    kind,
    members: shapes.filter((shape) => shape.kind === kind),
  })).filter(({ members }) => members.length > 0);

  return (
    <Sheet
      title={fileName}
      error={error}
      action={{
        label: `Import ${formatCount(shapes.length, "shape")}`,
        onPress: run,
        isBusy,
        isDisabled: shapes.length === 0,
      }}
    >
      <Text>
        {groups.length === 0
          ? "Nothing in this file can be imported."
          : `Found ${formatList(groups.map(({ kind, members }) => formatCount(members.length, kind)))}.`}
      </Text>
      {Object.entries(groupBy(skipped, ({ reason }) => reason)).map(
        ([reason, items]) => (
          <Notice
            key={reason}
            tone="warning"
            icon="alert"
            message={`Skipped ${items.length} (${truncateText(uniq(items.map(({ name }) => name)).join(", "), 80)}). ${reason}.`}
          />
        ),
      )}
      {groups
        .filter(({ members }) => members.some(({ category }) => !category))
        .map(({ kind }) => (
          <ChipGroup
            key={kind}
            label={`Import ${kind}s as`}
            choices={CATEGORIES_BY_KIND[kind].map((category) => ({
              value: category,
              label: CATEGORY_LABELS[category],
            }))}
            value={categories[kind]}
            onChange={(category) =>
              setCategories({ ...categories, [kind]: category })
            }
          />
        ))}
      {shapes.some(({ category }) => category) && (
        <Text variant="detail" color="muted">
          Shapes that came from Flankvane keep their categories and notes.
        </Text>
      )}
    </Sheet>
  );
}
