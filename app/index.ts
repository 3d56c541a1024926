import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import App from './App';
import { defineBackgroundWork } from './src/device/background';
import { startCrashReports } from './src/device/crashReports';
import { catchUpInBackground } from './src/state/background';

startCrashReports();
defineBackgroundWork(() => catchUpInBackground());

// On the web, the sign-in window ends up here only to hand its result back and close.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(App);
