import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import FONT_ASSETS from '../core/fontAssets.js';
import createServices from '../services/createServices.js';

SplashScreen.preventAutoHideAsync();

// Android can recreate the React tree in a running process, whose services are still syncing.
const servicesByDevice = new WeakMap();

function getServices(device) {
  if (!servicesByDevice.has(device)) {
    servicesByDevice.set(device, createServices(device));
  }
  return servicesByDevice.get(device);
}

/** Loads the fonts and opens the local database behind the splash screen. */
export default function useStartup(device) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    getServices(device).then(
      (services) => setOutcome({ services }),
      (error) => {
        console.error('Opening the local database failed', error);
        servicesByDevice.delete(device);
        setOutcome({ hasFailed: true });
      },
    );
  }, [device, attemptNumber]);

  const isReady = outcome !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  function retry() {
    setOutcome(null);
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...(isReady && outcome), retry };
}
