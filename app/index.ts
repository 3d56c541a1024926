import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundWork } from './src/device/background';
import { startCrashReports } from './src/device/crashReports';
import { catchUpInBackground } from './src/state/background';
import { awaitInstallOffer } from './src/state/browserStorage';

startCrashReports();
defineBackgroundWork(() => catchUpInBackground());
awaitInstallOffer();
registerRootComponent(App);
