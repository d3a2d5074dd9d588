import '@expo/metro-runtime';
import './preview/devPanel.css';
import './preview/phone.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createFakeServices } from './createFakeServices';
import { DevPanel } from './preview/DevPanel';
import { PreviewPager } from './preview/PreviewPager';
import { recordCall, switches } from './preview/previewStores';
import { SheetMarker } from './preview/SheetMarker';
import { simulateFontScale } from './preview/simulateFontScale';
import { simulateLanguage } from './preview/simulateLanguage';

simulateFontScale(switches.getState().fontScale);
simulateLanguage(switches);

const services = createFakeServices({
  switches,
  backingStorage: localStorage,
  Pager: PreviewPager,
  recordCall,
});

function PreviewRoot() {
  return (
    <>
      <App services={services} />
      <SheetMarker />
      <DevPanel services={services} />
    </>
  );
}

registerRootComponent(PreviewRoot);
