import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { ChangeListener } from '../../src/change-events/change-listener';
import { createLogger } from '../../src/logger';

test('connects again after a failed attempt', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await dropDatabase(databaseUrl);
  const listener = new ChangeListener({
    pool: { options: { connectionString: databaseUrl } },
    logger: createLogger('silent'),
  });
  await expect(listener.ensureConnected()).rejects.toThrow('does not exist');

  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(listener.ensureConnected()).resolves.toBeUndefined();
  await listener.close();
});
