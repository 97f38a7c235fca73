import * as Sentry from '@sentry/react-native';
import { startCrashReporter } from './crash-reporter';

const mockEnvelopes = [];

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return {
    ...sentry,
    init: jest.fn(options => sentry.init({ ...options, enableNative: false, transport })),
  };
});

const DSN = 'https://key@sentry.example.com/1';
const TITLE = 'Interview with the mayor';
const TRANSCRIPT = 'the budget is confidential';
const TOKEN = 'session-token-123';

async function getSentItems() {
  await Sentry.flush();
  return mockEnvelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
}

beforeEach(() => {
  // Debug builds send stack traces to Metro.
  global.__DEV__ = false;
  mockEnvelopes.length = 0;
  Sentry.init.mockClear();
});

afterEach(() => Sentry.close());

test('sends the type and the stack of an error', async () => {
  const reporter = startCrashReporter(DSN);
  const error = new TypeError('undefined is not a function');
  error.stack = `${error}\n    at saveNote (address at main.jsbundle:1:4242)`;

  reporter.reportError(error);

  const [event] = await getSentItems();
  expect(event.exception.values).toEqual([
    {
      type: 'TypeError',
      mechanism: { type: 'error_boundary', handled: false },
      stacktrace: {
        frames: [
          {
            filename: 'app:///main.jsbundle',
            function: 'saveNote',
            lineno: 1,
            colno: 4242,
            in_app: true,
          },
        ],
      },
    },
  ]);
});

test.each([
  ['a message', () => new Error(`Cannot save ${TITLE}`)],
  ['a cause', () => new Error('Sync failed', { cause: new Error(TRANSCRIPT) })],
  ['a line that resembles a frame', () => new Error(`Failed\n at ${TITLE} (${TRANSCRIPT}:10:30)`)],
  ['a request', () => Object.assign(new Error('401'), { headers: { Authorization: TOKEN } })],
  ['a thrown string', () => TRANSCRIPT],
  ['a thrown object', () => ({ title: TITLE, [TOKEN]: TRANSCRIPT })],
])('sends no title, transcript or token from %s', async (_, createError) => {
  const reporter = startCrashReporter(DSN);
  Sentry.setUser({ id: TOKEN });
  Sentry.setExtra('transcript', TRANSCRIPT);
  Sentry.setContext('note', { title: TITLE });
  Sentry.addBreadcrumb({ message: TITLE });

  reporter.reportError(createError());

  expect(await getSentItems()).toHaveLength(1);
  expect(JSON.stringify(mockEnvelopes)).not.toMatch(RegExp([TITLE, TRANSCRIPT, TOKEN].join('|')));
});

test('sends nothing that is not an error', async () => {
  startCrashReporter(DSN);

  Sentry.captureEvent({ message: TITLE });

  expect(await getSentItems()).toEqual([]);
});

test('turns off the native crash reports, which bypass the redaction', () => {
  startCrashReporter(DSN);

  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNativeCrashHandling: false,
    enableNdk: false,
  });
});

test('does not start Sentry without a DSN', () => {
  startCrashReporter(null);

  expect(Sentry.init).not.toHaveBeenCalled();
});
