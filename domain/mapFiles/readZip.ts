import { concatBytes } from "@noble/hashes/utils";
import { Unzip, UnzipInflate } from "fflate";
import { UserFacingError } from "../errors";
import { formatMegabytes } from "../text";
import { MAX_UNZIPPED_BYTES } from "./limits";

/** Deflate expands at most 1,032 times, so one chunk overshoots the limit by 4 MB at worst. */
const CHUNK_BYTES = 4096;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Counts the inflated bytes, because an archive's declared sizes can be false. */
export function readZip(archive: Uint8Array, namePattern: RegExp): NamedFile[] {
  const files: NamedFile[] = [];
  let startedCount = 0;
  let inflatedBytes = 0;

  const unzip = new Unzip((entry) => {
    if (!namePattern.test(entry.name) || entry.name.startsWith("__MACOSX/"))
      return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      if (inflatedBytes > MAX_UNZIPPED_BYTES)
        throw new UserFacingError(
          `The file unpacks to more than ${formatMegabytes(MAX_UNZIPPED_BYTES)}, which is the limit.`,
        );
      chunks.push(chunk);
      if (isFinal)
        files.push({ name: entry.name, bytes: concatBytes(...chunks) });
    };
    startedCount += 1;
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    unzip.push(
      archive.subarray(offset, offset + CHUNK_BYTES),
      offset + CHUNK_BYTES >= archive.length,
    );
  }
  if (files.length < startedCount)
    throw new UserFacingError("The file is cut short. Download it again.");
  return files;
}
