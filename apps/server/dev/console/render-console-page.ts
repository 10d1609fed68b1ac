import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { PRODUCT_NAME } from '@salon/domain/product';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { html, type Html } from '../../src/html';
import { getBookingPageUrl } from '../../src/public-urls';
import { DEMO_CLIENT, DEMO_SALONS } from '../demo/demo-accounts';
import type { DevContext } from '../dev-context';
import { PREVIEW_URL } from '../preview-url';
import { renderEmailSection } from './render-email-section';
import { renderPushSection } from './render-push-section';

const CLOCK_STEPS = [
  { label: '+15 minutes', minutes: 15 },
  { label: '+1 hour', minutes: 60 },
  { label: '+1 day', minutes: 24 * 60 },
  { label: '+1 week', minutes: 7 * 24 * 60 },
];

export function renderConsolePage(context: DevContext): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${PRODUCT_NAME} dev console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/console.css" />
      </head>
      <body>
        <header>
          <h1>${PRODUCT_NAME} <span>dev console</span></h1>
          <a href="/dev">Refresh</a>
        </header>
        <main>
          <div>${renderLinkSection(context)} ${renderAccountSection()} ${renderClockSection(context)}</div>
          <div>${renderEmailSection(context)} ${renderPushSection(context)}</div>
        </main>
      </body>
    </html>`;
}

function renderLinkSection({ config }: DevContext): Html {
  const links = [
    { label: 'Phone app, browser preview', url: PREVIEW_URL },
    ...DEMO_SALONS.map(({ business }) => ({
      label: `Booking page of ${business.name}`,
      url: getBookingPageUrl(config, business.slug),
    })),
    { label: 'OpenAPI document', url: `${config.publicUrl}/api/openapi.json` },
  ];
  return html`<section>
    <h2>Open</h2>
    <ul>
      ${links.map(({ label, url }) => html`<li><a href="${url}" target="_blank">${label}</a><small>${url}</small></li>`)}
    </ul>
  </section>`;
}

function renderAccountSection(): Html {
  return html`<section>
    <h2>Demo accounts</h2>
    <p>Sign in with one of these, or with any new address. The code appears under E-mails.</p>
    <ul>
      ${DEMO_SALONS.map(({ owner, business }) => html`<li><code>${owner.email}</code><small>Owner of ${business.name}</small></li>`)}
      <li><code>${DEMO_CLIENT.email}</code><small>Client</small></li>
    </ul>
  </section>`;
}

function renderClockSection({ clock }: DevContext): Html {
  const now = toDateTimeString(clock.getCurrentTime());
  return html`<section>
    <h2>Server clock</h2>
    <time datetime="${now}">${getDatePart(now)} ${getTimePart(now)}</time>
    <p>Amsterdam time. Changing it runs the jobs that are then due.</p>
    <form method="post" action="/dev/clock/advance">
      ${CLOCK_STEPS.map(({ label, minutes }) => html`<button name="minutes" value="${minutes}">${label}</button>`)}
      <button class="secondary" formaction="/dev/clock/reset">Reset to real time</button>
    </form>
  </section>`;
}
