import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { AlertBanner } from "@/components/alerts/AlertBanner";
import { BrandScreen } from "@/components/layout/BrandScreen";
import { Button } from "@/components/ui/Button";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const banner = (
    <ErrorBoundary fallback={null}>
      <AlertBanner />
    </ErrorBoundary>
  );
  return (
    <BrandScreen
      title="This screen stopped working"
      subtitle="Sensors, alarms and sync are still running, and your work is saved."
      banner={banner}
    >
      <Button label="Back to the map" onPress={resetErrorBoundary} />
    </BrandScreen>
  );
}
