import Toast from 'react-native-toast-message';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
const FRESH_MS = 500;

let latest = null;

function forget() {
  latest = null;
}

/** Shows the latest toast for the time that it has left, so it outlives the sheet it began in. */
export function resumeToast() {
  const left = latest ? latest.until - Date.now() : 0;
  if (left > 0) Toast.show({ type: 'notice', props: latest, visibilityTime: left, onHide: forget });
}

export function showToast(message, { tone = 'success', action } = {}) {
  const time = action || tone === 'danger' ? LONG_MS : BRIEF_MS;
  latest = { message, tone, action, at: Date.now(), until: Date.now() + time };
  resumeToast();
}

export const hideToast = () => Toast.hide();

/** Good news that offers nothing is not worth covering the next sheet's title for. */
export function dropOldNews() {
  if (latest?.tone === 'success' && !latest.action && Date.now() - latest.at > FRESH_MS) forget();
}
