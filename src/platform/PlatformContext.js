import { createContext, useContext } from 'react';

/**
 * What differs between the phone and the browser. Each entry point builds its own and hands it to
 * the app.
 *
 * @typedef {object} Platform
 * @property {string} serverUrl The server's origin.
 * @property {{headers?: object, load: Function, save: Function, clear: Function}} credentials
 * @property {(url: string, token: ?string) => WebSocket} openSocket
 * @property {object} storage AsyncStorage's interface.
 * @property {{tell: Function, listen: Function, takeTurn: Function}} [tabs] Only in the browser.
 * @property {Function} [httpAdapter] How axios reaches the server, where not in its usual way.
 * @property {string[]} linkPrefixes The beginnings of the links that open the app.
 * @property {(text: string) => Promise} copyText
 * @property {(file: {name: string, mimeType: string, text: string}) => Promise} saveFile
 * @property {(options: {accept: string}) => Promise<?File>} [pickFile] Only in the browser.
 * @property {() => void} [reload] Only in the browser.
 * @property {() => void} [focusScreen] Only in the browser; phones do it by themselves.
 * @property {Function} EmbeddedPage
 * @property {Function} SheetModal
 * @property {Function} [Dropdown] Only in the browser.
 * @property {Function} DatePicker
 * @property {Function} TimePicker
 */
export const PlatformContext = createContext(null);

/** @returns {Platform} */
export const usePlatform = () => useContext(PlatformContext);
