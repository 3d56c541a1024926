import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundWork } from './src/device/background';
import { startCrashReports } from './src/device/crashReports';
import { prepareStages } from './src/navigation/WithStages';
import { catchUpInBackground } from './src/state/background';
import { awaitInstallOffer } from './src/state/browserStorage';

startCrashReports();
defineBackgroundWork(() => catchUpInBackground());
awaitInstallOffer();
registerRootComponent(App);
// No sooner, since the first use of `expo` installs what loads a part.
prepareStages();
