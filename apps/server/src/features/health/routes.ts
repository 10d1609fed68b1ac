import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';

export function registerHealthRoutes(router: Router, { pool }: ServerContext): void {
  router.addRoute('GET /api/health', async () => {
    await pool.query('select 1');
    return { status: 'ok' } as const;
  });
}
