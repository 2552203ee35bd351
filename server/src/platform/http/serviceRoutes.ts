import { sql } from 'kysely';
import { describeApi } from './openApi';
import { route, type Route } from './route';

export function withServiceRoutes(productRoutes: Route[]): Route[] {
  let description: Promise<object> | undefined;
  const routes: Route[] = [
    ...productRoutes,
    route({
      method: 'GET',
      url: '/health',
      access: 'public',
      summary: 'Whether the server and its database answer',
      async handle({ ctx }) {
        await sql`select 1`.execute(ctx.db);
        return { status: 'ok' };
      },
    }),
    route({
      method: 'GET',
      url: '/openapi.json',
      access: 'public',
      summary: 'This description of the API',
      handle: () => (description ??= describeApi(routes)),
    }),
  ];
  return routes;
}
