import { contract } from '@salon/api/contract';
import { FILE_CONTENT_TYPE, parseRouteKey, type RouteDefinition } from '@salon/api/route-definition';
import { PRODUCT_NAME } from '@salon/domain/product';
import type { JsonSchema, Type } from 'arktype';

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [routeKey, definition] of Object.entries<RouteDefinition>(contract)) {
    const { method, path } = parseRouteKey(routeKey);
    const pathTemplate = path.replace(/:(\w+)/g, '{$1}');
    paths[pathTemplate] = { ...paths[pathTemplate], [method.toLowerCase()]: describeOperation(definition) };
  }

  return {
    openapi: '3.1.0',
    info: { title: `${PRODUCT_NAME} API`, version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}

function describeOperation({ access, params, query, body, file, response }: RouteDefinition): object {
  return {
    security: access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: file ? { content: { [FILE_CONTENT_TYPE]: {} } } : body && { content: describeContent(body) },
    responses: {
      [response ? 200 : 204]: { description: 'Success', content: response && describeContent(response) },
      default: { description: 'An error, as { error: { code, message, fields? } }' },
    },
  };
}

function describeParameters(schema: Type | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];

  const { properties = {}, required = [] } = toJsonSchema(schema) as JsonSchema.Object;
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeContent(schema: Type): object {
  return { 'application/json': { schema: toJsonSchema(schema) } };
}

function toJsonSchema(schema: Type): JsonSchema {
  // JSON Schema cannot express a custom predicate, so such a field is described by its base type.
  return schema.in.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
}
