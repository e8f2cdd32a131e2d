export { FilteredHeadersScreen as default } from '../../src/features/threads/FilteredHeadersScreen';
