import { Screen } from "@/components/layout/Screen";
import { ImportSheet } from "@/components/mapFiles/ImportSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useConfirm } from "@/components/ui/ConfirmSheet";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { MapFormat } from "@/domain/exports/mapExport";
import {
  MAX_FILE_BYTES,
  MAX_IMPORT_POSITIONS,
  MAX_IMPORT_SHAPES,
} from "@/domain/mapFiles/limits";
import { formatCount, formatMegabytes, joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMinute } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { useSheet } from "@/hooks/useSheet";
import { buildMapExport } from "@/store/exports/exportThunks";
import { importShapes, pickMapFile } from "@/store/map/drawingThunks";
import { selectOwnImports } from "@/store/map/featureSelectors";
import { selectOrgName } from "@/store/org/orgSelectors";
import { deleteRecords } from "@/store/sync/recordThunks";
import type { ScreenProps } from "../navigation/routes";

export function MapFilesScreen({ navigation }: ScreenProps<"MapFiles">) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { openSheet } = useSheet();
  const confirm = useConfirm();
  const now = useMinute();
  const imports = useAppSelector(selectOwnImports);
  const exportMap = useAction(
    (format: MapFormat) => files.shareFile(dispatch(buildMapExport(format))),
    { showsErrorAsToast: true },
  );

  const chooseFile = useAction(async () => {
    const preview = await dispatch(pickMapFile());
    if (preview)
      openSheet(
        <ImportSheet
          preview={preview}
          onImport={(categories) =>
            dispatch(importShapes(preview, categories)).then(() =>
              navigation.popTo("Map"),
            )
          }
        />,
      );
  });

  const confirmRemoval = ({ name, featureIds }: (typeof imports)[number]) =>
    confirm({
      title: `Remove ${name}?`,
      message: `This takes ${formatCount(featureIds.length, "shape")} off everyone's map.`,
      confirmLabel: "Remove import",
      onConfirm: () => dispatch(deleteRecords("features", featureIds)),
    });

  return (
    <Screen caption={useAppSelector(selectOrgName)} title="Map files">
      <ScrollBody>
        <Card>
          <ListRow
            icon="file-import-outline"
            title="Import shapes"
            subtitle="KML, KMZ, GPX, GeoJSON or a zipped shapefile. You see a preview first."
          />
          <ErrorMessage message={chooseFile.error} />
          <Button
            label="Choose a file"
            onPress={chooseFile.run}
            isBusy={chooseFile.isBusy}
          />
          <Text variant="small" color="muted">
            Up to {formatMegabytes(MAX_FILE_BYTES)},{" "}
            {formatCount(MAX_IMPORT_SHAPES, "shape")} and{" "}
            {formatCount(MAX_IMPORT_POSITIONS, "position")}.
          </Text>
        </Card>
        <Section title="Your imports">
          {imports.map((item) => (
            <ListRow
              key={item.id}
              icon="file-outline"
              title={item.name}
              subtitle={joinDetails(
                formatCount(item.featureIds.length, "shape"),
                formatTimestamp(item.createdAt, now),
              )}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${item.name}`}
                  onPress={() => confirmRemoval(item)}
                />
              }
            />
          ))}
        </Section>
        <Section title="Export the crew's map">
          <ListRow
            icon="code-json"
            title="GeoJSON"
            subtitle="For CalTopo, GIS, or another Flankvane crew."
            onPress={() => exportMap.run("geojson")}
          />
          <ListRow
            icon="earth"
            title="KML"
            subtitle="For Avenza, Google Earth or TAK."
            onPress={() => exportMap.run("kml")}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
