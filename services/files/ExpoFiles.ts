import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { logError } from "@/domain/errors";
import type { Files } from "./Files";

const EXPORT_DIRECTORY_NAME = "exports";
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** The receiving app may read a file after the share sheet closes, so it is deleted by the next export. */
function createEmptyExportDirectory(): Directory {
  removeCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return directory;
}

export const expoFiles: Files = {
  async pickFile() {
    // No type filter: phones disagree on the MIME types of map files.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
    };
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(createEmptyExportDirectory(), name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  removeCachedFiles() {
    try {
      [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].forEach(
        removeCacheDirectory,
      );
    } catch (error) {
      logError(error);
    }
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
