export { StackLayout as default } from '../../../src/features/shell/StackLayout';
