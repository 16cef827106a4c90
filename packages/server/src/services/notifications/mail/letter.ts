// What a mail says, apart from its layout.

export interface Letter {
  subject: string;
  heading: string;
  /** Shown large, to be typed. */
  code?: string;
  paragraphs: string[];
  /** The paragraphs are short facts, the chief one first. */
  isList?: boolean;
  /** To a page of the portal. */
  link?: { label: string; path: string };
  /** Small print: why this came by mail. */
  footnote?: string;
}

export interface Recipient {
  email: string;
  fullName: string;
  organisation: string;
}
