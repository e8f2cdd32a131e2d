export { GroupBrowserScreen as default } from '../../src/features/groupBrowser/GroupBrowserScreen';
