import { MAX_UPLOAD_PART_BYTE_COUNT, routes, type Route, type RouteName } from '@sayline/contracts';
import fc from 'fast-check';
import { z } from 'zod';
import { VALID_BODIES, VALID_QUERY } from './valid-requests';

/** How a request differs from a valid one. `params` and `query` are already percent-encoded. */
interface Malformation {
  params?: Record<string, string>;
  query?: string;
  headers?: Record<string, string>;
  payload?: string | Uint8Array;
}

const oddCharacter = fc.constantFrom(
  ...['\0', '\uD800', '\uDFFF', '👩‍👩‍👧', '\u202E', '\uFFFF', '\n', ' ', 'İ', 'ß', 'e\u0301'],
  ...["'", '"', '\\', '%', '_', '$1', '<', '/', '-', '@', 'a', '1'],
);
const oddText = fc.oneof(
  fc.string({ unit: oddCharacter, minLength: 1, maxLength: 6 }),
  fc.constantFrom('', '__proto__', 'constructor', 'x'.repeat(3000), '😀'.repeat(120)),
);
const oddTimestamp = fc.constantFrom(
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-02-30T00:00:00Z'],
  ...['1970-01-01T00:00:00+23:59', '2026-01-01T00:00:00.1234567890123Z'],
);
const NUMBER_LITERALS = ['-1', '-0', '0.5', '2147483647', '2147483648', '9'.repeat(15), '1e999'];

/** JSON text, since no JavaScript value is written as `1e999`. */
const oddJson = fc.oneof(
  { weight: 3, arbitrary: oddText.map(text => JSON.stringify(text)) },
  { weight: 2, arbitrary: fc.constantFrom(...NUMBER_LITERALS) },
  oddTimestamp.map(text => JSON.stringify(text)),
  fc.array(oddText).map(texts => JSON.stringify(texts)),
  fc.json({ maxDepth: 2 }),
  fc.constant('['.repeat(20_000) + ']'.repeat(20_000)),
);

const oddUrlComponent = fc.oneof(
  oddText.map(text => Buffer.from(text).toString('hex').replace(/../g, '%$&')),
  fc.constantFrom(...NUMBER_LITERALS, 'NaN', '0x10', '%', '%ED%A0%80', '..%2F..%2Fpackage.json'),
  fc.uuid(),
  fc.constant('00000000-0000-0000-0000-000000000000'),
);

const oddHeaders = fc.oneof(
  fc.record({
    'content-type': fc.constantFrom(
      ...['', ';', 'text/plain', 'application/octet-stream', 'application/json'],
      ...['application/json; charset=utf-16', 'multipart/form-data', 'application/xml'],
    ),
  }),
  fc.record({ range: fc.constantFrom('bytes=-0', 'bytes=5-1', 'bytes=0-1e99', 'bytes=', 'x') }),
  fc.record({ authorization: fc.constantFrom('', 'Bearer', 'Bearer ÿ', 'Basic a') }),
  fc.record({ 'accept-language': fc.constantFrom('', '*;q=x', '__proto__', ',,;') }),
);

function replaceField(validBody: object, fieldName: string, json: string): string {
  const placeholder = 'the replaced field';
  return JSON.stringify({ ...validBody, [fieldName]: placeholder }).replace(
    `"${placeholder}"`,
    () => json,
  );
}

function listFieldNames(schema: z.ZodType | undefined): string[] {
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

/** Each changes one part of a valid request to the route `name`. */
export function generateMalformations(name: RouteName): fc.Arbitrary<Malformation> {
  const route: Route = routes[name];
  const validBody = VALID_BODIES[name] ?? {};
  const validJson = JSON.stringify(validBody);

  const fieldChanges = listFieldNames(route.body).map(fieldName =>
    oddJson.map(json => ({ payload: replaceField(validBody, fieldName, json) })),
  );
  const pathChanges = listFieldNames(route.params).map(parameterName =>
    oddUrlComponent.map(value => ({ params: { [parameterName]: value } })),
  );
  const queryChanges = listFieldNames(route.query).map(parameterName =>
    fc
      .array(oddUrlComponent, { maxLength: 2 })
      .map(values => ({ query: values.map(value => `${parameterName}=${value}`).join('&') })),
  );
  const oddPayload = fc.oneof(
    oddJson,
    fc.nat(validJson.length - 1).map(length => validJson.slice(0, length)),
    fc.uint8Array(),
    fc.constant('{"__proto__":{"isChecked":true}}'),
    fc.constant(' '.repeat(MAX_UPLOAD_PART_BYTE_COUNT + 1)),
  );
  return fc.oneof<fc.Arbitrary<Malformation>[]>(
    ...fieldChanges,
    ...fieldChanges,
    ...pathChanges,
    ...queryChanges,
    fc.record({ payload: oddPayload }),
    fc.record({ headers: oddHeaders }),
  );
}

interface RawRequest {
  method: Route['method'];
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}

export function buildMalformedRequest(
  name: RouteName,
  valid: { params: Record<string, unknown>; sessionToken: string },
  malformation: Malformation,
): RawRequest {
  const { method, path } = routes[name];
  const params = { ...valid.params, ...malformation.params };
  const query = malformation.query ?? new URLSearchParams(VALID_QUERY);
  const validBody = VALID_BODIES[name];
  const isBinary = validBody instanceof Uint8Array;
  const payload = malformation.payload ?? (isBinary ? validBody : JSON.stringify(validBody));
  return {
    method,
    url: `${path.replace(/:(\w+)/g, (_match, key: string) => String(params[key]))}?${query}`,
    headers: {
      authorization: `Bearer ${valid.sessionToken}`,
      ...(payload !== undefined && {
        'content-type': isBinary ? 'application/octet-stream' : 'application/json',
      }),
      ...malformation.headers,
    },
    payload: payload instanceof Uint8Array ? Buffer.from(payload) : payload,
  };
}
