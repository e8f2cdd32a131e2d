import { registerRootComponent } from 'expo';
import { createPhoneAdapters } from './src/adapters/phone/createPhoneAdapters';
import { createRootComponent } from './src/createRootComponent';

registerRootComponent(createRootComponent(createPhoneAdapters()));
