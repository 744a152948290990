export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  return items.length < 2
    ? last
    : `${items.slice(0, -1).join(", ")} and ${last}`;
}

export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const withoutSplitSurrogate = text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, "");
  return `${withoutSplitSurrogate}…`;
}

export const MEGABYTE = 1_000_000;

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / MEGABYTE;
  return `${megabytes.toLocaleString("en-US", { maximumFractionDigits: megabytes < 10 ? 1 : 0 })} MB`;
}
