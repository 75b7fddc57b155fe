import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Like `test`, but only the Android preset defines it. */
export function testOnAndroid(title, runTest) {
  if (Platform.OS === 'android') {
    test(title, runTest);
  }
}

/** Like `test`, but only the iOS preset defines it. */
export function testOnIos(title, runTest) {
  if (Platform.OS === 'ios') {
    test(title, runTest);
  }
}

export function pressAndroidBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
