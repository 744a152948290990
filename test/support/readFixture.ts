import { readFileSync } from "node:fs";
import Papa from "papaparse";

export function readCsvFixture(name: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(
    readFileSync(`test/fixtures/${name}.csv`, "utf8"),
    { header: true, skipEmptyLines: true },
  ).data;
}
