/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { SampleDataFrame } from '../SampleDataFrame';
import { clearHiddenSelections } from './clearHiddenSelections';
import { createBrowserPlatform } from './createBrowserPlatform';
import { emulatePhoneKeyboard } from './emulatePhoneKeyboard';
import { PROXY_PATHS } from './proxyPaths';

declare const IS_SAMPLE_DATA: boolean;

emulatePhoneKeyboard();
clearHiddenSelections();

const app = <App platform={createBrowserPlatform()} config={PROXY_PATHS} />;

createRoot(document.getElementById('root')!).render(
  IS_SAMPLE_DATA ? <SampleDataFrame>{app}</SampleDataFrame> : app,
);
