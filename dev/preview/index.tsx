import '@expo/metro-runtime';
import { signInWithCustomToken } from 'firebase/auth';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createEmulatorToken } from '../emulators/createEmulatorToken';
import { createPreviewControls } from './controls';
import { loadFonts } from './fonts';
import { PreviewPage } from './panel/PreviewPage';
import { PreviewApp } from './PreviewApp';
import { applySwitchParameters, consumeUserIdParameter } from './queryParameters';
import { createPreviewServices } from './services/createPreviewServices';
import { getSwitches } from './switches';

async function prepareApp(): Promise<ReactElement> {
  const services = createPreviewServices();
  const userId = consumeUserIdParameter();
  if (userId) await signInWithCustomToken(services.firebase.auth, createEmulatorToken(userId));
  window.preview = createPreviewControls(services.firebase.firestore);
  return <PreviewApp services={services} />;
}

/** The top window shows the panel, and loads the same URL in an iframe, which shows the app. */
async function preparePage(): Promise<ReactElement> {
  applySwitchParameters();
  await loadFonts();
  return window === window.top && getSwitches().panel ? <PreviewPage /> : prepareApp();
}

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id=root');
const root = createRoot(container);
preparePage().then(
  (page) => root.render(page),
  (error: unknown) => {
    console.error(error);
    root.render(<p role="alert">The preview failed to start. {String(error)}</p>);
  },
);
