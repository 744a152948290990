import { sortBy } from "es-toolkit";
import fc from "fast-check";
import { z } from "zod";
import { PagedTable } from "@/database/PagedTable";
import { applyChanges } from "@/domain/changes";
import { MemoryStorage } from "../support/MemoryStorage";

const itemSchema = z.object({ id: z.string(), text: z.string() });
const idArbitrary = fc.nat(12).map(String);
const writeArbitrary = fc.record({
  put: fc.uniqueArray(
    fc.record({
      id: idArbitrary,
      text: fc.nat(150).map((length) => "x".repeat(length)),
    }),
    { selector: ({ id }) => id },
  ),
  removeIds: fc.array(idArbitrary, { maxLength: 3 }),
  isFailing: fc.nat(4).map((value) => value === 4),
});

test.each([0, 200])(
  "with pages of %d, a table reloads exactly the writes that succeeded",
  (pageLength) =>
    fc.assert(
      fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
        const storage = new MemoryStorage();
        const table = new PagedTable(storage, "table", itemSchema, pageLength);
        let expected = {};
        for (const { isFailing, ...changes } of writes) {
          storage.isFailing = isFailing;
          await table.write(changes).then(
            () => (expected = applyChanges(expected, changes)),
            () => {},
          );
        }
        storage.isFailing = false;
        const { items } = await new PagedTable(
          storage,
          "table",
          itemSchema,
          pageLength,
        ).load();
        expect(sortBy(items, ["id"])).toEqual(
          sortBy(Object.values(expected), ["id"]),
        );
      }),
    ),
);
