import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { Button, type ButtonProps } from "./Button";

export function ShareButton({
  text,
  ...button
}: Omit<ButtonProps, "onPress"> & { text: string }) {
  const { files } = useServices();
  const share = useAction(() => files.shareText(text), {
    showsErrorAsToast: true,
  });
  return (
    <Button icon="share-variant-outline" onPress={share.run} {...button} />
  );
}
