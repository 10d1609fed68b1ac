import { DEMO_OWNER, type Scene, type SceneContext } from '../scene';

async function getClientUrl({ api }: SceneContext): Promise<string> {
  const { items } = await api.request('GET /api/clients', { query: {} });
  const [client] = items.filter(({ notes }) => notes).sort((first, second) => second.stampCount - first.stampCount);
  return `/clients/${client?.id}`;
}

export const scenes: Scene[] = [
  { name: 'clients', account: DEMO_OWNER, url: '/clients' },
  { name: 'clients-new', account: DEMO_OWNER, url: '/clients/new' },
  { name: 'clients-detail', account: DEMO_OWNER, url: getClientUrl },
  {
    name: 'clients-detail-history',
    account: DEMO_OWNER,
    url: getClientUrl,
    interact: ({ page }) => page.getByRole('switch').scrollIntoViewIfNeeded(),
  },
  { name: 'clients-merge', account: DEMO_OWNER, url: async (context) => `${await getClientUrl(context)}/merge` },
];
