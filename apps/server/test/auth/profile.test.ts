import { expect, test } from 'vitest';
import { createTestBusiness, signInUser } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test('normalizes the name and the phone number', async () => {
  const { api } = await signInUser(server);

  const user = await api.request('PATCH /api/me', { body: { name: ' Sanne ', phone: '06-1234 5678' } });

  expect(user).toMatchObject({ name: 'Sanne', phone: '+31612345678' });
});

test('does not let a user change the verified address', async () => {
  const { api, email } = await signInUser(server);

  const user = await api.request('PATCH /api/me', { body: { name: 'Sanne', email: 'other@example.com' } });

  expect(user.email).toBe(email);
});

test('keeps the business when its owner switches to the client role', async () => {
  const business = await createTestBusiness(server);

  const user = await business.api.request('PATCH /api/me', { body: { role: 'client' } });

  expect(user).toMatchObject({ role: 'client', businessId: business.id });
});
