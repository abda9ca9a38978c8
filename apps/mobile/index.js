import { registerApp } from './src/registerApp';
import { startCrashlytics } from './src/services/crashlyticsReporter';
import { createPhoneServices } from './src/services/phoneServices';

// Babel writes the address in. Gradle and Xcode stop a release unless it is an https:// one.
const serverUrl = process.env.RIGSEAT_SERVER_URL;

registerApp(createPhoneServices(serverUrl, startCrashlytics()));
