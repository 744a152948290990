import type { PushMessage } from "@/domain/api/pushMessage";
import { createEmitter } from "@/domain/emitter";
import type { PushChannel } from "@/services/push/PushChannel";
import { STAND_IN_URL } from "@/test/emulator/addresses";
import { showInTray } from "./BrowserNotifier";
import { hasSignal } from "./BrowserSignal";

/** Receives the functions' pushes from the local hub. Each raises the app's banner, and shows in the tray. */
export function createLocalPushChannel(): PushChannel {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();

  function deliverMessage({ data }: MessageEvent<string>) {
    if (!hasSignal()) return;
    const message = JSON.parse(data) as PushMessage;
    messages.emit(message);
    showInTray(
      {
        id: `push-${message.record.id}`,
        title: message.title,
        body: `Push · ${message.body}`,
      },
      () => taps.emit(message),
    );
  }

  return {
    onMessage: messages.subscribe,
    onTap: taps.subscribe,
    register(userId) {
      const source = new EventSource(`${STAND_IN_URL}/push/${userId}`);
      source.addEventListener("message", deliverMessage);
      return () => source.close();
    },
  };
}
