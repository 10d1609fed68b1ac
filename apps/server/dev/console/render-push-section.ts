import { html, type Html } from '../../src/html';
import type { PushMessage } from '../../src/providers/push-sender';
import type { DevContext } from '../dev-context';

const MAX_PUSH_COUNT = 20;

export function renderPushSection({ pushSender }: DevContext): Html {
  const pushes = pushSender.listPushes().slice(-MAX_PUSH_COUNT).reverse();
  return html`<section>
    <h2>Pushes</h2>
    ${pushes.length === 0 && html`<p>Nothing has been sent yet. Allow notifications in the app, then book.</p>`}
    ${pushes.map(renderPush)}
  </section>`;
}

function renderPush({ to, title, body, data }: PushMessage): Html {
  return html`<details>
    <summary><strong>${title}</strong><small>${body}</small></summary>
    <pre>${JSON.stringify({ to, data }, null, 2)}</pre>
  </details>`;
}
