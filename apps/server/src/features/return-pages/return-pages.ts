// The provider accepts only HTTPS return URLs, so its pages end on one of these, which links back to the app.
import { PAYMENTS_APP_URL, SUBSCRIPTION_APP_URL } from '@salon/domain/app-links';
import { selectLocale, type Locale } from '@salon/domain/locale';
import { PRODUCT_NAME } from '@salon/domain/product';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../config';
import { html } from '../../html';
import { sendPage } from '../../http/send-page';

// Arriving here does not prove that the owner finished, so no text says so.
const RETURN_PAGES = {
  payouts: {
    appUrl: PAYMENTS_APP_URL,
    nl: { title: 'Ga verder in de app', text: 'Bij Betalingen zie je of je al online betalingen kunt ontvangen.' },
    en: { title: 'Continue in the app', text: 'Payments shows whether you can take online payments yet.' },
  },
  'payouts-expired': {
    appUrl: PAYMENTS_APP_URL,
    nl: {
      title: 'Deze link is verlopen',
      text: 'Ga in de app naar Betalingen om verder te gaan waar je was gebleven.',
    },
    en: { title: 'This link has expired', text: 'Go to Payments in the app to continue where you left off.' },
  },
  subscription: {
    appUrl: SUBSCRIPTION_APP_URL,
    nl: { title: 'Ga verder in de app', text: 'Bij Abonnement zie je welk abonnement je nu hebt.' },
    en: { title: 'Continue in the app', text: 'Subscription shows which plan you have now.' },
  },
};

const LINK_LABELS = { nl: `Terug naar ${PRODUCT_NAME}`, en: `Back to ${PRODUCT_NAME}` };

export function getReturnPageUrl(
  { publicUrl }: ServerConfig,
  pageName: keyof typeof RETURN_PAGES,
  locale: Locale,
): string {
  return `${publicUrl}/return/${pageName}/${locale}`;
}

export function registerReturnPages(app: FastifyInstance): void {
  for (const [pageName, page] of Object.entries(RETURN_PAGES)) {
    app.get<{ Params: { locale: string } }>(`/return/${pageName}/:locale`, ({ params }, reply) => {
      const locale = selectLocale([params.locale]);
      const { title, text } = page[locale];
      const content = html`<p>${text}</p>
        <a class="button" href="${page.appUrl}">${LINK_LABELS[locale]}</a>`;
      return sendPage(reply, { locale, title, content });
    });
  }
}
