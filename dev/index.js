import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { createPreviewServices } from './createPreviewServices';
import { installEscapeAsBack } from './fakes/installEscapeAsBack';
import { PhoneFrame } from './PhoneFrame';
import { App } from '../src/App';

installEscapeAsBack();
const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const servicesPromise = createPreviewServices(scenarioName);

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(function Preview() {
  return (
    <PhoneFrame>
      <Suspense>
        <PreviewApp />
      </Suspense>
    </PhoneFrame>
  );
});
