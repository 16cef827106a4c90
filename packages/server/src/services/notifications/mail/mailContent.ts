// What a mail says, apart from its layout. It is worded when it is sent.

import type { Language } from '@shiftline/shared/words/languages';
import type { Wordable } from '@shiftline/shared/words/phrase';

export interface MailContent<Text = Wordable> {
  subject: Text;
  heading: Text;
  /** Shown large, to be typed. */
  code?: string;
  paragraphs: Text[];
  /** Each line is a short fact, the chief one first. */
  isList?: boolean;
  /** To a page of the portal. */
  link?: { label: Text; path: string };
  /** Small print: why this came by mail. */
  footnote?: Text;
}

/** Goes out with no subject, layout or small print, as for an SMS gateway. */
export interface PlainText {
  text: Wordable;
  /** With this, the text is cut to fit one SMS, and a cut one ends in it. */
  endingIfCut?: Wordable;
}

export interface Recipient {
  email: string;
  fullName: string;
  organisation: string;
  language: Language;
}
