// Only the tests that open the app load this.
import { configure } from '@testing-library/react-native';

// Any longer, and the app's own time-outs and retries could pass a test that should fail.
configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => {
  // The server is real, so its answers arrive at moments that no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Under Jest, animations would otherwise draw a thousand frames a second.
  globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), 16);
});

// A warning fails the test in which it appears.
const warnings = [];
beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(parts));
  }
});
afterEach(() => expect(warnings.splice(0)).toEqual([]));
