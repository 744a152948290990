import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { assertWithinAndroidLimits } from "./androidStorageLimits";

export class MemoryStorage implements KeyValueStorage {
  isFailing = false;
  /** After this many more writes, every call hangs, as if the app had been killed. */
  remainingWriteCount = Infinity;

  constructor(readonly rows = new Map<string, string>()) {}

  listKeys = () => this.runOperation(0, () => [...this.rows.keys()]);
  getMany = (keys: string[]) =>
    this.runOperation(0, () => keys.map((key) => this.rows.get(key)));
  removeMany = (keys: string[]) =>
    this.runOperation(1, () => keys.forEach((key) => this.rows.delete(key)));
  setMany = (rows: [string, string][]) =>
    this.runOperation(1, () => {
      assertWithinAndroidLimits(this.rows, rows);
      rows.forEach(([key, text]) => this.rows.set(key, text));
    });

  private runOperation<Result>(
    writeCount: number,
    operation: () => Result,
  ): Promise<Result> {
    this.remainingWriteCount -= writeCount;
    return new Promise((resolve) => {
      if (this.isFailing) throw new Error("Simulated storage failure");
      if (this.remainingWriteCount >= 0) resolve(operation());
    });
  }
}
