/* eslint-env jest */
import { StyleSheet } from 'react-native';

const NATIVE_STYLES = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;
const ONLY_IN_BROWSERS = /^(fixed|sticky|grid|block|inline.*|calc\(.*|[\d.-]+(px|r?em|d?v[hw]))$/;

const isNative = ([name, value]) => name in NATIVE_STYLES && !ONLY_IN_BROWSERS.test(value);

/** What a phone would refuse in a rendered tree, although a browser and the test renderer take it. */
export function nativeFaults(tree, parent) {
  return [tree ?? []].flat().flatMap(node => {
    if (typeof node === 'string') return parent === 'Text' ? [] : [`“${node}” is outside a Text`];
    const styles = Object.entries(StyleSheet.flatten(node.props.style) ?? {});
    return [
      ...styles.filter(style => !isNative(style)).map(style => `style ${style.join(': ')}`),
      ...nativeFaults(node.children, node.type),
    ];
  });
}
