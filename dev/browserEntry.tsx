import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useSyncExternalStore } from 'react';

import { version } from '../package.json';
import { App } from '../src/App';
import { TextScaleContext } from '../src/theme';
import { DEV_API_URL } from './apiUrl';
import { AUTH_REDIRECT_PATH, createBrowserServices } from './services';

// These overrides let one web export serve tests on any port and at any text size.
const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://localhost:${new URL(DEV_API_URL).port}`;

function getTextScale() {
  return Number(localStorage.getItem('dev.textScale')) || 1;
}

function subscribeToStorage(listener: () => void) {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

const services = createBrowserServices({ apiUrl, appVersion: version });

function BrowserPreview() {
  const textScale = useSyncExternalStore(subscribeToStorage, getTextScale);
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
