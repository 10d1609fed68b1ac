import type { EmailMessage } from '../providers/email-sender';
import type { EmailContent, EmailLink } from './email-content';
import { renderEmailHtml } from './render-email-html';

export function renderEmail(to: string, content: EmailContent): EmailMessage {
  const { senderName, subject } = content;
  return { to, senderName, subject, text: renderEmailText(content), html: renderEmailHtml(content) };
}

function renderEmailText(content: EmailContent): string {
  const { heading, paragraphs, highlight, details, button, notes, secondaryLink, footerLines } = content;
  const blocks = [
    heading,
    ...paragraphs,
    `${highlight.title}\n${highlight.subtitle}`,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    button && formatLink(button),
    ...notes,
    secondaryLink && formatLink(secondaryLink),
    footerLines.join('\n'),
  ];
  return blocks.filter(Boolean).join('\n\n');
}

function formatLink({ label, url }: EmailLink): string {
  return `${label}:\n${url}`;
}
