import { dereference } from '@apidevtools/json-schema-ref-parser';
import { OPENAPI_VALIDATOR_OPTIONS } from '../../src/config/openApi.js';

const { paths } = await dereference(OPENAPI_VALIDATOR_OPTIONS.apiSpec);

function describeOperation({ path, method, operation, pathParameters }) {
  const queryParameters = [...pathParameters, ...(operation.parameters ?? [])].filter(
    parameter => parameter.in === 'query',
  );
  return {
    title: `${method.toUpperCase()} ${path}`,
    method,
    path,
    accessRule: operation['x-access'],
    queryNames: queryParameters.map(({ name }) => name),
    exampleQuery: Object.fromEntries(
      queryParameters
        .filter(({ required }) => required)
        .map(({ name, example }) => [name, example]),
    ),
    exampleBody: operation.requestBody?.content['application/json'].example,
  };
}

/** Every operation of openapi.yaml. */
export const operations = Object.entries(paths).flatMap(
  ([path, { parameters: pathParameters = [], ...methods }]) =>
    Object.entries(methods).map(([method, operation]) =>
      describeOperation({ path, method, operation, pathParameters }),
    ),
);

/** Sends the operation's example request, with the path parameters taken from `resourceIds`. */
export function sendExample(agent, { method, path, exampleQuery, exampleBody }, resourceIds) {
  const url = path.replace(/{(\w+)}/g, (_placeholder, name) => {
    if (!resourceIds[name]) {
      throw new Error(`createSiteResources creates no resource for the path parameter ${name}`);
    }
    return resourceIds[name];
  });
  return agent[method](url).query(exampleQuery).send(exampleBody);
}
