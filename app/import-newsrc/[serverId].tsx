export { NewsrcImportScreen as default } from '../../src/features/newsrc/NewsrcImportScreen';
