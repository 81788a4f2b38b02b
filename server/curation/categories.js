import { listCategories } from '../catalog/categories.js';
import { indexCategoryOffers } from '../search/indexing.js';

export const categories = {
    table: 'categories',
    noun: 'category',
    sortable: true,
    list: ({ db }) => listCategories(db),
    prepare: (tx, fields) => fields,
    afterRename: indexCategoryOffers,
};
