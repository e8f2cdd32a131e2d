export { ServerFormScreen as default } from '../src/features/serverForm/ServerFormScreen';
