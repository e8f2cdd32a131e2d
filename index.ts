import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createPhoneAdapters } from './src/adapters/phone/createPhoneAdapters';
import { deletePickerCopies } from './src/adapters/phone/deletePickerCopies';
import { createRootComponent } from './src/createRootComponent';

// RootLayout hides the splash screen.
void preventAutoHideAsync();
deletePickerCopies();
registerRootComponent(createRootComponent(createPhoneAdapters()));
