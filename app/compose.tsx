export { ComposeScreen as default } from '../src/features/compose/ComposeScreen';
