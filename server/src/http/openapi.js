import once from 'lodash-es/once.js';
import { z } from 'zod';

function jsonSchema(schema) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const json = (schema) => ({ content: { 'application/json': { schema: jsonSchema(schema) } } });

const refusal = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().nullable() }),
});

function parametersOf(path, query) {
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function describe(routes) {
  const paths = {};
  for (const {
    route,
    summary,
    access = 'owner',
    query,
    body,
    documentedBody = body,
    status = 200,
    replyType,
  } of routes) {
    const [method, path] = route.split(' ');
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = {
      summary,
      security: access === 'public' ? [] : [{ [access]: [] }],
      parameters: parametersOf(path, query),
      requestBody: documentedBody && { required: true, ...json(documentedBody) },
      responses: {
        [status]: {
          description: 'Done',
          content: status === 204 ? undefined : { [replyType ?? 'application/json']: {} },
        },
        default: { $ref: '#/components/responses/refusal' },
      },
    };
  }
  const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });
  return {
    openapi: '3.1.0',
    info: { title: 'Tillsight', version: '1' },
    paths,
    components: {
      responses: { refusal: { description: 'A refusal, with its cause', ...json(refusal) } },
      securitySchemes: {
        owner: bearer('The token from signing in'),
        till: bearer('The restaurant’s link code'),
      },
    },
  };
}

/** Publishes OpenAPI made from the schemas that the routes validate with. */
export const openApiRoute = (routes) => ({
  route: 'GET /openapi.json',
  access: 'public',
  handle: once(() => describe(routes)),
});
