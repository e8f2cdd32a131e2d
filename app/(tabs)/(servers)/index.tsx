export { ServersScreen as default } from '../../../src/features/servers/ServersScreen';
