import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The server is real, so its answers arrive at moments that no `act` can wrap.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
