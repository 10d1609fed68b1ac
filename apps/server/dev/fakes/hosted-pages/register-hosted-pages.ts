import fastifyFormbody from '@fastify/formbody';
import { createValidationError } from '@salon/api/errors';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { html, type Html } from '../../../src/html';
import { sendPage } from '../../../src/http/send-page';
import { parseInput } from '../../../src/http/validation';
import type { DevContext } from '../../dev-context';
import { getPlanPage, getUpgradePage } from './billing-pages';
import { getCheckoutPage } from './checkout-page';
import { getDashboardPage } from './dashboard-page';
import type { HostedPage, PageSection } from './hosted-page';
import { getOnboardingPage } from './onboarding-page';

const PAGES_BY_PATH = {
  '/fake/checkout/:id': getCheckoutPage,
  '/fake/onboarding/:id': getOnboardingPage,
  '/fake/dashboard/:id': getDashboardPage,
  '/fake/upgrade/:id': getUpgradePage,
  '/fake/plan/:id': getPlanPage,
};

const paramsSchema = type({ id: /^[\w-]+$/ });
const formSchema = type({ action: 'string' });

/** Unlike the console, these pages answer a phone on the LAN. Their ids are unguessable, like a real provider's. */
export async function registerHostedPages(app: FastifyInstance, context: DevContext): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(fastifyFormbody);

    for (const [path, getPage] of Object.entries(PAGES_BY_PATH)) {
      scope.get(path, async (request, reply) => {
        const { title, sections } = await getPage(context, parseInput(paramsSchema, request.params, 'params').id);
        const content = html`<p>This is a simulation. No money moves.</p>
          ${sections.map(renderSection)}`;
        return sendPage(reply, { locale: 'en', title, content });
      });

      scope.post(path, async (request, reply) => {
        const page = await getPage(context, parseInput(paramsSchema, request.params, 'params').id);
        await runAction(page, parseInput(formSchema, request.body, 'body').action);
        // A path keeps the browser on the origin that it has reached. `localhost` in `returnUrl` would be the phone.
        return reply.redirect(page.returnUrl ? new URL(page.returnUrl).pathname : request.url, 303);
      });
    }
  });
}

function renderSection({ heading, text, actions }: PageSection): Html {
  const buttons = actions.map(
    ({ name, label }) => html`<button class="button" name="action" value="${name}">${label}</button>`,
  );
  return html`<form method="post">
    <h2>${heading}</h2>
    ${text && html`<p>${text}</p>`} ${buttons}
  </form>`;
}

async function runAction({ sections }: HostedPage, actionName: string): Promise<void> {
  const actions = sections.flatMap((section) => section.actions);
  const action = actions.find(({ name }) => name === actionName);
  if (!action) throw createValidationError({ action: `must be one of: ${actions.map(({ name }) => name).join(', ')}` });
  await action.run?.();
}
