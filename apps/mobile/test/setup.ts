jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React times every component with this, and the preset's `jest.fn` would record each call.
performance.now = Date.now;
// React takes a stack trace for every element. This is Node's own limit, which Jest raises to 100.
Error.stackTraceLimit = 10;
