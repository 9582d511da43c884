import { validateObject } from '@wrenchbook/domain/schemas/validateValue.js';

function compileYupValidator({ schema, httpPart }) {
  return (data) => {
    try {
      return { value: validateObject(schema, httpPart === 'body' ? (data ?? {}) : { ...data }, httpPart) };
    } catch (error) {
      return { error };
    }
  };
}

/** Makes route schemas yup schemas, and reads an empty JSON body as no body. */
export function registerRequestParsing(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeContentTypeParser(['application/json', 'text/plain']);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.setValidatorCompiler(compileYupValidator);
}
