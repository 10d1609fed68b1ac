import type { Locale } from '@salon/domain/locale';

export interface EmailLink {
  label: string;
  url: string;
}

export interface EmailDetail {
  label: string;
  value: string;
}

/** The parts of an e-mail from top to bottom, as plain text. */
export interface EmailContent {
  locale: Locale;
  senderName: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** The one fact that the reader came for, such as a time or a sign-in code. */
  highlight: { title: string; subtitle: string; isCancelled?: boolean };
  details: EmailDetail[];
  button?: EmailLink;
  notes: string[];
  secondaryLink?: EmailLink;
  footerLines: string[];
}
