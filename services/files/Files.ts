import type { ExportFile } from "@/domain/exports/exportFile";

export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface Files {
  /** Undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  shareFile: (file: ExportFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes the copies that picking and sharing leave behind. */
  removeCachedFiles: () => void;
}
