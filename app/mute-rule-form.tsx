export { KillFileRuleFormScreen as default } from '../src/features/killFile/KillFileRuleFormScreen';
