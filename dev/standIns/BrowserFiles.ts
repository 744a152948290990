import { noop } from "es-toolkit";
import { getDocumentAsync } from "expo-document-picker";
import Toast from "react-native-toast-message";
import type { Files } from "@/services/files/Files";

export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    return Promise.resolve();
  },
  removeCachedFiles: noop,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    Toast.show({ type: "success", text1: "Copied to the clipboard" });
  },
};
