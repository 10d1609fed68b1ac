import { createTestBusiness, createTestClient } from '@salon/server/test/factories';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createObservedDevice, waitForStoredCache } from '../support/offline';
import { renderApp } from '../support/render-app';
import { server } from '../support/server';
import { pressButton, setOnline } from '../support/user-actions';

/** Opens Client Detail, and goes offline once the cache is stored. */
export async function openClientOffline(clientFields = {}) {
  const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyReward: 'Free cut' });
  const client = await createTestClient(business, clientFields);
  const { session } = business;
  const app = await renderApp({ device: createObservedDevice(), session, url: `/clients/${client.id}` });
  await waitForStoredCache(app.device, session);
  await setOnline(app.device, false);
  return { ...app, business, client, session };
}

// The server would add a second stamp if it applied this write twice.
export async function addStamp() {
  await pressButton('Adjust stamps');
  await pressButton('Increase: Stamps');
  await pressButton('Save');
  await screen.findByText('Offline · 1 unsent change');
}

export function navigateTo(url) {
  return act(async () => router.push(url));
}
