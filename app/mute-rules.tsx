export { KillFileRulesScreen as default } from '../src/features/killFile/KillFileRulesScreen';
