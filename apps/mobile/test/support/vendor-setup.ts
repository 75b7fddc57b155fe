// TZDate copies the methods of `Date.prototype` when it loads, so it must load before the fake `Date` is installed.
import '@date-fns/tz';
import { configure } from '@testing-library/react-native';
import { setFontScale } from './font-scale';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Drawing the shapes of icons would take a quarter of the tests' time.
jest.mock('react-native-svg', () => {
  const { createElement } = jest.requireActual('react');
  const Svg = (props) => createElement('RNSVGSvgView', props, null);
  return { ...jest.requireActual('react-native-svg'), __esModule: true, default: Svg, Svg };
});

// React's scheduler keeps this clock. While it advances, the scheduler yields at moments that depend on the machine's
// speed, and React captures a stack trace for nearly every element.
performance.now = () => 0;

// This call loads Testing Library, which would reset the options of fake timers that were installed before it.
configure({ asyncUtilTimeout: 3000 });

// Debounces, toasts and the cache's retention use timers. Testing Library advances them while it waits.
jest.useFakeTimers({ now: new Date('2027-03-10T17:00:00Z'), doNotFake: ['queueMicrotask', 'nextTick'] });

// React Native's preset has a font scale of 2, at which screens take their large-text layout.
beforeEach(() => setFontScale(1));
