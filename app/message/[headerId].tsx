export { MessageScreen as default } from '../../src/features/message/MessageScreen';
