import { BrandScreen } from "@/components/layout/BrandScreen";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { restoreSession } from "@/store/session/sessionThunks";

export function StorageFailureScreen() {
  const dispatch = useAppDispatch();
  const retry = useAction(() => dispatch(restoreSession()));
  return (
    <BrandScreen
      title="Your saved data did not open"
      subtitle="Alarms are not running. Nothing has been deleted. Free some storage or restart the phone, then try again."
    >
      <Button label="Try again" onPress={retry.run} isBusy={retry.isBusy} />
    </BrandScreen>
  );
}
