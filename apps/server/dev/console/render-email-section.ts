import { html, type Html } from '../../src/html';
import type { DevContext } from '../dev-context';
import type { ReceivedEmail } from '../fakes/smtp-inbox';

const MAX_EMAIL_COUNT = 20;
// The capture group makes `split` keep the URLs.
const URL_PATTERN = /(https?:\/\/\S+)/;

export function renderEmailSection({ inbox }: DevContext): Html {
  const emails = inbox.listEmails().slice(-MAX_EMAIL_COUNT).reverse();
  return html`<section>
    <h2>E-mails</h2>
    ${emails.length === 0 && html`<p>Nothing has been sent yet. Sign in or book an appointment, then refresh.</p>`}
    ${emails.map(renderEmail)}
  </section>`;
}

function renderEmail({ to, subject, text, parsedMail }: ReceivedEmail, index: number): Html {
  return html`<details ${index === 0 && 'open'}>
    <summary><strong>${subject}</strong><small>To ${to}</small></summary>
    ${parsedMail.html && renderHtmlPart(parsedMail.html)}
    <pre>${renderTextWithLinks(text.trim())}</pre>
  </details>`;
}

function renderHtmlPart(markup: string): Html {
  const document = markup.replace('<head>', '<head><base target="_blank">');
  return html`<iframe
    title="HTML part"
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${document}"
  ></iframe>`;
}

function renderTextWithLinks(text: string): (Html | string)[] {
  return text
    .split(URL_PATTERN)
    .map((part) => (URL_PATTERN.test(part) ? html`<a href="${part}" target="_blank">${part}</a>` : part));
}
