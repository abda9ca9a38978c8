// What a debug build loads: the phone's real services, the dev server, and no Firebase.
import { TurboModuleRegistry } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createPhoneServices } from '../src/services/phoneServices';

const DEV_SERVER_PORT = 4000;

// The dev server runs beside Metro, so an emulator or a phone reaches both at the same host.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const serverUrl = `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;

const crashReporter = { recordError: (error) => console.warn('Crash report:', error) };

registerApp(createPhoneServices(serverUrl, crashReporter));
