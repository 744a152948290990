/** A wind vane, in a 24-unit square. */
export const BRAND_MARK_PATH =
  "M2 4.5h4.2l2.6 2.7H16V4l6 4.2-6 4.2V9.2h-3v9.3h3.5v2h-9v-2H11V9.2H8.8l-2.6 2.7H2l2.7-3.7Z";
