import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { DayStepper } from "@/components/exports/DayStepper";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { UserFacingError } from "@/domain/errors";
import {
  countDays,
  expandToWholeDays,
  getRangeError,
  MAX_EXPORT_DAYS,
} from "@/domain/exports/exportRange";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMinute } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import {
  buildAlertLogExport,
  buildFieldReadingsExport,
  buildReadingsExport,
} from "@/store/exports/exportThunks";
import { selectActiveOrgId, selectOrgName } from "@/store/org/orgSelectors";
import { selectSensorsById } from "@/store/sensors/sensorSelectors";
import type { ScreenProps } from "../navigation/routes";

const FIELD_READINGS = "fieldReadings";
const ALERT_LOG = "alertLog";
const PRESET_CHOICES = [
  { value: 1, label: "Today" },
  { value: 7, label: "7 days" },
  { value: MAX_EXPORT_DAYS, label: `${MAX_EXPORT_DAYS} days` },
];

export function ExportScreen({ route }: ScreenProps<"Export">) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const now = useMinute();
  const orgId = useAppSelector(selectActiveOrgId);
  const sensors = useAppSelector(selectSensorsById);
  const [subject, setSubject] = useState(
    route.params?.sensorId ?? FIELD_READINGS,
  );
  const [days, setDays] = useState({ from: now, to: now });
  const [progress, setProgress] = useState(0);
  const range = expandToWholeDays(days);

  const subjectChoices = [
    { value: FIELD_READINGS, label: "Field readings" },
    { value: ALERT_LOG, label: "Alert log" },
    ...Object.values(sensors)
      .filter(
        (sensor) =>
          sensor.orgId === orgId || sensor.id === route.params?.sensorId,
      )
      .map(({ id, name }) => ({
        value: id,
        label: name,
        icon: "access-point" as const,
      })),
  ];

  function buildFile() {
    if (subject === FIELD_READINGS)
      return dispatch(buildFieldReadingsExport(range));
    if (subject === ALERT_LOG) return dispatch(buildAlertLogExport(range));
    const sensor = sensors[subject];
    if (!sensor) throw new UserFacingError("This sensor has been removed.");
    return dispatch(buildReadingsExport(sensor, range, setProgress));
  }

  const exportFile = useAction(async () => {
    setProgress(0);
    await files.shareFile(await buildFile());
  });

  return (
    <Screen caption={useAppSelector(selectOrgName)} title="Export CSV">
      <ScrollBody>
        <Card>
          <ChipGroup
            label="What"
            choices={subjectChoices}
            value={subject}
            onChange={setSubject}
          />
        </Card>
        <Card>
          <ChipGroup
            label="When"
            choices={PRESET_CHOICES}
            value={range.to >= now ? countDays(range) : undefined}
            onChange={(dayCount) =>
              setDays({ from: subDays(now, dayCount - 1).getTime(), to: now })
            }
          />
          <DayStepper
            label="First day"
            ts={days.from}
            maxTs={now}
            onChange={(from) => setDays({ ...days, from })}
          />
          <DayStepper
            label="Last day"
            ts={days.to}
            maxTs={now}
            onChange={(to) => setDays({ ...days, to })}
          />
        </Card>
        <Notice message="Times in the file are UTC, and each column's name says its unit." />
      </ScrollBody>
      {exportFile.isBusy && (
        <ProgressBar label="Exporting" fraction={progress} />
      )}
      <SubmitBar
        label="Export and share"
        icon="tray-arrow-up"
        blockedReason={getRangeError(range)}
        error={exportFile.error}
        isBusy={exportFile.isBusy}
        onPress={exportFile.run}
      />
    </Screen>
  );
}
