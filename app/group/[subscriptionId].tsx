export { ThreadListScreen as default } from '../../src/features/threads/ThreadListScreen';
