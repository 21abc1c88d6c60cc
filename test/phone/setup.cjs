/* global afterEach, beforeAll, expect, jest */
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// The app's long timers, for caches and retries, must not keep Jest running.
const startTimer = setTimeout;
globalThis.setTimeout = (...given) => startTimer(...given).unref();

// The app talks to a real server, so it updates between the test's steps, as it does on a phone.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
afterEach(() => expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]));
