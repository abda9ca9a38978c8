import { createAsyncStorage } from '@react-native-async-storage/async-storage';

type Flag = 'savedToken' | 'askedForNotifications';

// Apart from the app's storage, because these describe the installation and outlive a sign-out.
const flags = createAsyncStorage('device');

export async function hasFlag(flag: Flag): Promise<boolean> {
  return (await flags.getItem(flag)) !== null;
}

export function setFlag(flag: Flag): Promise<void> {
  return flags.setItem(flag, 'yes');
}
