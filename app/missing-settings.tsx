import { BrandScreen } from "@/components/layout/BrandScreen";
import { Text } from "@/components/ui/Text";
import { AppShell } from "./app-shell";

export function MissingSettingsApp({
  missingNames,
}: {
  missingNames: string[];
}) {
  return (
    <AppShell>
      <BrandScreen
        title="This build is not set up"
        subtitle="Whoever built it needs to add these settings to .env and build it again."
      >
        {missingNames.map((name) => (
          <Text key={name} selectable variant="detailStrong">
            {name}
          </Text>
        ))}
      </BrandScreen>
    </AppShell>
  );
}
