export interface EmailLink {
  label: string;
  url: string;
}

export interface EmailDetail {
  label: string;
  value: string;
}

export interface EmailItem {
  title: string;
  detail: string;
}

/** All values are plain text; the layout escapes them. */
export interface EmailContent {
  subject: string;
  heading: string;
  /** Someone's own words, set apart above `paragraphs`. */
  quote?: string;
  paragraphs: string[];
  /** A value set in large type, such as an amount or a code. */
  highlight?: string;
  /** Defaults to `primary`. */
  highlightTone?: 'primary' | 'warning' | 'danger';
  items?: EmailItem[];
  details?: EmailDetail[];
  action?: EmailLink;
  /** A plain link under the button of `action`. */
  secondaryAction?: EmailLink;
  /** Smaller text under the actions. */
  closingParagraphs?: string[];
  unsubscribe?: EmailLink;
}
