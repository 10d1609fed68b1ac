// Outlook lays out only tables, and several mail apps drop a style element, so all but the dark theme is inline.
import { html, Html } from '../html';
import type { EmailContent, EmailDetail, EmailLink } from './email-content';

const FONT = 'font-family:-apple-system,BlinkMacSystemFont,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

const STYLES = {
  page: `margin:0;background:#FAF8F5;${FONT};word-break:break-word`,
  preheader: 'display:none;max-height:0;overflow:hidden',
  sender: 'padding:16px 24px;font-size:17px;font-weight:700;color:#14594B',
  card: 'padding:24px;border:1px solid #E0DAD2;border-radius:12px;background:#FFFFFF;color:#1C1917',
  heading: 'margin:0;font-size:20px;line-height:26px',
  paragraph: 'margin:12px 0 0;font-size:15px;line-height:22px',
  highlight: 'padding:16px;border-left:4px solid #14594B;border-radius:8px;background:#DFEFE9;color:#14594B',
  cancelled:
    'padding:16px;border-left:4px solid #8F877F;border-radius:8px;background:#F0ECE6;color:#645D57;text-decoration:line-through',
  highlightTitle: 'font-size:28px;line-height:34px;font-weight:700',
  highlightSubtitle: 'font-size:17px;line-height:24px',
  label: 'padding:12px 16px 12px 0;border-bottom:1px solid #E0DAD2;font-size:15px;color:#645D57;white-space:nowrap',
  value: 'padding:12px 0;border-bottom:1px solid #E0DAD2;font-size:15px;font-weight:600;text-align:right',
  button: 'border-radius:12px;background:#14594B;text-align:center;mso-padding-alt:14px 16px',
  buttonLink: 'display:block;padding:14px 16px;font-size:17px;font-weight:600;color:#FFFFFF;text-decoration:none',
  note: 'margin:16px 0 0;font-size:15px;line-height:22px;color:#645D57',
  link: 'font-weight:600;color:#14594B',
  footer: 'padding:16px 24px;font-size:13px;line-height:20px;color:#645D57',
};

const DARK_THEME = new Html(`<style>@media (prefers-color-scheme:dark){
  .page{background:#141312!important}
  .card{background:#201E1C!important;color:#F5F2EE!important}
  .card,.detail{border-color:#3A3632!important}
  .primary{color:#6FD0B6!important}
  .muted{color:#ABA39B!important}
  .highlight{border-color:#6FD0B6!important;background:#17352E!important;color:#6FD0B6!important}
  .cancelled{background:#2B2825!important;color:#ABA39B!important}
  .button{background:#6FD0B6!important}
  .button a{color:#0B2B24!important}
}</style>`);

export function renderEmailHtml(content: EmailContent): string {
  const { locale, subject, senderName, highlight, footerLines } = content;
  const column = renderTable('max-width:520px;text-align:left', [
    html`<td class="primary" style="${STYLES.sender}">${senderName}</td>`,
    html`<td class="card" style="${STYLES.card}">${renderCardContent(content)}</td>`,
    html`<td class="muted" style="${STYLES.footer}">${footerLines.map((line) => html`<div>${line}</div>`)}</td>`,
  ]);
  const document = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${DARK_THEME}
      </head>
      <body class="page" style="${STYLES.page}">
        <div style="${STYLES.preheader}">${highlight.title} · ${highlight.subtitle}</div>
        ${renderTable(FONT, [html`<td align="center" style="padding:16px">${column}</td>`])}
      </body>
    </html>`;
  // Indentation would add to every message's size.
  return document.markup.replace(/^\s+/gm, '');
}

function renderCardContent(content: EmailContent): Html {
  const { heading, paragraphs, highlight, details, button, notes, secondaryLink } = content;
  return html`<h1 style="${STYLES.heading}">${heading}</h1>
    ${paragraphs.map((paragraph) => html`<p style="${STYLES.paragraph}">${paragraph}</p>`)}
    ${renderTable('margin-top:16px', [renderHighlight(highlight)])}
    ${details.length > 0 && renderTable('margin-top:8px', details.map(renderDetail))}
    ${button && renderTable('margin-top:24px', [renderButton(button)])}
    ${notes.map((note) => html`<p class="muted" style="${STYLES.note}">${note}</p>`)}
    ${secondaryLink && renderSecondaryLink(secondaryLink)}`;
}

/** Each item of `rows` holds the cells of one row. */
function renderTable(style: string, rows: Html[]): Html {
  return html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    )}
  </table>`;
}

function renderHighlight({ title, subtitle, isCancelled }: EmailContent['highlight']): Html {
  const className = isCancelled ? 'cancelled' : 'highlight';
  return html`<td class="${className}" style="${STYLES[className]}">
    <div style="${STYLES.highlightTitle}">${title}</div>
    <div style="${STYLES.highlightSubtitle}">${subtitle}</div>
  </td>`;
}

/** Each row is a table of its own, so that a long label does not narrow the values of the other rows. */
function renderDetail({ label, value }: EmailDetail): Html {
  const cells = html`<td class="detail muted" valign="top" style="${STYLES.label}">${label}</td>
    <td class="detail" style="${STYLES.value}">${value}</td>`;
  return html`<td>${renderTable('', [cells])}</td>`;
}

function renderButton({ label, url }: EmailLink): Html {
  return html`<td class="button" style="${STYLES.button}">
    <a href="${url}" style="${STYLES.buttonLink}">${label}</a>
  </td>`;
}

function renderSecondaryLink({ label, url }: EmailLink): Html {
  return html`<p style="${STYLES.note}"><a class="primary" href="${url}" style="${STYLES.link}">${label}</a></p>`;
}
