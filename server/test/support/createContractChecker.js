import Ajv2020 from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

/** Makes every object schema refuse unlisted properties, so that an undocumented field is a violation too. */
function closeObjectSchemas(document) {
  const isObjectSchema = (value) => value?.type === 'object' && value.properties;
  return JSON.parse(JSON.stringify(document), (key, value) =>
    isObjectSchema(value) ? { additionalProperties: false, ...value } : value,
  );
}

/** Compares requests and responses with the OpenAPI `openDocument`. */
export function createContractChecker(openDocument) {
  const { paths, components } = closeObjectSchemas(openDocument);
  const ajv = addFormats(new Ajv2020({ strict: false }));
  const validators = new Map();

  function findOperation(method, path) {
    const isMatch = (template) => new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path.split('?')[0]);
    return paths[Object.keys(paths).find(isMatch)]?.[method.toLowerCase()];
  }

  function listSchemaErrors(schema, value) {
    if (!validators.has(schema)) validators.set(schema, ajv.compile({ ...schema, components }));
    const validateValue = validators.get(schema);
    return validateValue(value) ? [] : validateValue.errors;
  }

  /** Sends a request, and returns the response with its `violations` of the documented response. */
  async function sendRequest(client, method, path, body) {
    const response = await client.request(method, path, body);
    const { status } = response;
    const documented = status < 400 ? findOperation(method, path).responses[status] : components.responses.Error;
    if (!documented) return { ...response, violations: [`status ${status} is not documented`] };
    const schema = documented.content?.['application/json']?.schema;
    return { ...response, violations: schema ? listSchemaErrors(schema, response.body) : [] };
  }

  return { findOperation, sendRequest };
}
