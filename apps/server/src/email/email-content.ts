export interface EmailLink {
  label: string;
  url: string;
}

export interface EmailDetail {
  label: string;
  value: string;
}

/** All values are plain text; the layout escapes them. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A value set in large type, such as an amount or a code. */
  highlight?: string;
  details?: EmailDetail[];
  action?: EmailLink;
  unsubscribe?: EmailLink;
}
