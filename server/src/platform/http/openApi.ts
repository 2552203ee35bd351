import type { Schema } from 'yup';
import type { Route } from './route';

interface ObjectJsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

type Convert = (schema: Schema) => ObjectJsonSchema;

const ERROR_ANSWER = {
  description: '`{ error: { code, message, fields? } }`; `message` can be shown as it is.',
};

function describeOperation(route: Route, convert: Convert): object {
  const query = route.query ? convert(route.query) : {};
  const inPath = (route.url.match(/(?<=:)\w+/g) ?? []).map(name => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(query.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: query.required?.includes(name),
    schema,
  }));
  const json = route.body && { 'application/json': { schema: convert(route.body) } };
  const content = json ?? (route.rawBodyBytes ? { '*/*': {} } : undefined);
  return {
    summary: route.access === 'admin' ? `${route.summary} (admin)` : route.summary,
    tags: [route.url.split('/')[1]],
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [...inPath, ...inQuery],
    requestBody: content && { required: true, content },
    responses: { '2XX': { description: 'Done.' }, default: ERROR_ANSWER },
  };
}

export async function describeApi(routes: Route[]): Promise<object> {
  const { convertSchema } = await import('@sodaru/yup-to-json-schema');
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const operations = (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = describeOperation(route, convertSchema);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Home Care CRM', version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
