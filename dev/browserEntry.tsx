import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { version } from '../package.json';
import { App } from '../src/App';
import { TextScaleContext } from '../src/theme';
import { DEV_API_URL } from './apiUrl';
import { AUTH_REDIRECT_PATH, createBrowserServices } from './services';

// These overrides let one web export serve tests on any port and at any text size.
const apiUrl = localStorage.getItem('dev.apiUrl') ?? DEV_API_URL;
const textScale = Number(localStorage.getItem('dev.textScale')) || 1;

const services = createBrowserServices({ apiUrl, appVersion: version });

function BrowserPreview() {
  return (
    <TextScaleContext value={textScale}>
      <App services={services} />
    </TextScaleContext>
  );
}

if (location.pathname === AUTH_REDIRECT_PATH) {
  // This window is the sign-in popup. It passes the result to its opener, which closes it.
  maybeCompleteAuthSession();
} else {
  registerRootComponent(BrowserPreview);
}
