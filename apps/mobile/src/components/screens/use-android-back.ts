import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a later step of a screen: Android's back button calls `onBack`, if given, instead of closing the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || onBack === undefined) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
