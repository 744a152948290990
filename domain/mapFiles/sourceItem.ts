/** One thing that a file describes, before validation. */
export interface SourceItem {
  geometry: unknown;
  properties: Record<string, unknown>;
  /** Set when the reader already knows that it cannot be imported. */
  skipReason?: string;
}
