/* eslint-env jest */
import { TurboModuleRegistry } from 'react-native';

/**
 * Stands in for the Kotlin and Objective-C halves of libraries. Their JavaScript runs for real, so
 * a call that a library does not offer fails the test. Call it before requiring the adapter.
 */
export function provideNativeModules(modules) {
  for (const method of ['get', 'getEnforcing']) {
    const original = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation(name => modules[name] ?? original(name));
  }
}
