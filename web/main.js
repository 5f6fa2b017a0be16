import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { webPlatform } from '../src/platform/web/webPlatform';
import { followArrowKeys } from './arrowKeys';
import { followReleases } from './followReleases';
import { preloadScreens } from './preloadScreens';

// Off by default in browsers, where the keyboard would then reach the tabs that are out of sight.
enableScreens();

createRoot(document.getElementById('root')).render(<App platform={webPlatform} />);
followArrowKeys();
followReleases();
preloadScreens();
