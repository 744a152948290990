import { z } from "zod";
import type { Changes } from "@/domain/changes";
import { createTaskQueue } from "@/domain/concurrency";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { formatRow, listKeys, parseRow, writeRows } from "./storedRow";

const DEFAULT_PAGE_LENGTH = 32_000;

type Page<Item> = Map<string, Item>;

/**
 * Records by id, packed into storage rows of about `pageLength` characters.
 * One row for all would pass Android's row limit, and a row each would make iOS
 * rewrite its whole manifest on every save. Call `load` before `write`.
 */
export class PagedTable<Item extends { id: string }> {
  private readonly pages = new Map<number, Page<Item>>();
  private readonly pageIndexById = new Map<string, number>();
  private readonly runExclusive = createTaskQueue();
  private damagedKeys: string[] = [];
  private lastPageIndex = 0;

  /** A `pageLength` of 0 gives each record its own row. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Item>,
    private readonly pageLength = DEFAULT_PAGE_LENGTH,
  ) {}

  /** A damaged row is counted and left in place; the other rows load. */
  async load(): Promise<{ items: Item[]; damagedRowCount: number }> {
    const pageIndices = (await listKeys(this.storage, this.prefix))
      .map((key) => Number(key.slice(this.prefix.length + 1)))
      .sort((first, second) => first - second);
    const texts = await this.storage.getMany(
      pageIndices.map((pageIndex) => this.getKey(pageIndex)),
    );
    const pageSchema = z.array(this.schema);

    this.pages.clear();
    this.pageIndexById.clear();
    this.damagedKeys = [];
    pageIndices.forEach((pageIndex, position) => {
      const items = parseRow(texts[position], pageSchema);
      if (items) this.setPage(pageIndex, items);
      else this.damagedKeys.push(this.getKey(pageIndex));
      this.lastPageIndex = items ? pageIndex : pageIndex + 1;
    });
    return {
      items: this.listItems(),
      damagedRowCount: this.damagedKeys.length,
    };
  }

  listItems(): Item[] {
    return [...this.pages.values()].flatMap((page) => [...page.values()]);
  }

  removeDamagedRows(): Promise<void> {
    return writeRows(this.storage, [], this.damagedKeys);
  }

  /** Rejects, and changes nothing in memory, if the storage fails. */
  write(changes: Changes<Item>): Promise<void> {
    return this.runExclusive(async () => {
      const pages = [...this.editPages(changes)].flatMap(([pageIndex, page]) =>
        this.splitPage(pageIndex, page),
      );
      await writeRows(
        this.storage,
        // Reversed, so that a moving record reaches its new page before it leaves the old one.
        pages
          .filter(({ items }) => items.length > 0)
          .reverse()
          .map(({ pageIndex, json }) => [
            this.getKey(pageIndex),
            formatRow(`[${json}]`),
          ]),
        pages
          .filter(({ items }) => items.length === 0)
          .map(({ pageIndex }) => this.getKey(pageIndex)),
      );
      pages.forEach(({ pageIndex, items }) => this.setPage(pageIndex, items));
    });
  }

  private getKey(pageIndex: number): string {
    return `${this.prefix}/${pageIndex}`;
  }

  /** When two pages hold one record, the page that is set later wins. */
  private setPage(pageIndex: number, items: Item[]): void {
    for (const id of this.pages.get(pageIndex)?.keys() ?? [])
      this.pageIndexById.delete(id);
    for (const { id } of items) {
      this.pages.get(this.pageIndexById.get(id) ?? -1)?.delete(id);
      this.pageIndexById.set(id, pageIndex);
    }
    if (items.length === 0) this.pages.delete(pageIndex);
    else
      this.pages.set(pageIndex, new Map(items.map((item) => [item.id, item])));
  }

  /** Returns edited copies of the affected pages. New records join the last page. */
  private editPages({
    put = [],
    removeIds = [],
  }: Changes<Item>): Map<number, Page<Item>> {
    const edited = new Map<number, Page<Item>>();
    const editPage = (pageIndex: number) => {
      const page = edited.get(pageIndex) ?? new Map(this.pages.get(pageIndex));
      edited.set(pageIndex, page);
      return page;
    };
    const removedIds = new Set(removeIds);
    for (const item of put.filter(({ id }) => !removedIds.has(id))) {
      const pageIndex =
        this.pageIndexById.get(item.id) ??
        (this.pageLength === 0 ? ++this.lastPageIndex : this.lastPageIndex);
      editPage(pageIndex).set(item.id, item);
    }
    for (const id of removeIds) {
      const pageIndex = this.pageIndexById.get(id);
      if (pageIndex !== undefined) editPage(pageIndex).delete(id);
    }
    return edited;
  }

  /** Serialises a page, moving what does not fit to new pages at the end. */
  private splitPage(pageIndex: number, page: Page<Item>) {
    let part = { pageIndex, items: [] as Item[], json: "" };
    const parts = [part];
    for (const item of page.values()) {
      const json = JSON.stringify(item);
      if (
        part.json !== "" &&
        part.json.length + json.length > this.pageLength
      ) {
        part = { pageIndex: ++this.lastPageIndex, items: [], json: "" };
        parts.push(part);
      }
      part.items.push(item);
      part.json += part.json === "" ? json : `,${json}`;
    }
    return parts;
  }
}
