// The portal's entry point. It hands in Google's map.

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { GoogleMapView } from './map/GoogleMapView';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root');

createRoot(root).render(
  <StrictMode>
    <App map={GoogleMapView} />
  </StrictMode>
);
