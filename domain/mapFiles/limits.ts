import { UserFacingError } from "../errors";
import { formatMegabytes, MEGABYTE } from "../text";

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 40 * MEGABYTE;
export const MAX_IMPORT_SHAPES = 2000;
export const MAX_IMPORT_POSITIONS = 200_000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `The file is ${formatMegabytes(byteCount)}. The limit is ${formatMegabytes(MAX_FILE_BYTES)}.`,
    );
  }
}
