import { useCategories } from '../../hooks/catalog';
import { useCities } from '../../hooks/places';
import { SelectField } from './SelectField';

/** `none` names the choice of no city, where that is allowed. */
export function CityField({ none, ...field }) {
    const { query, options } = useCities();
    const choices = none ? [{ value: null, label: none }, ...options] : options;
    return (
        <SelectField
            name="cityId"
            label="City"
            missing={!none && 'Choose a city.'}
            query={query}
            options={choices}
            {...field}
        />
    );
}

export function CategoryField({ form }) {
    const { query, options } = useCategories();
    return (
        <SelectField
            name="categoryId"
            label="Category"
            missing="Choose a category."
            {...{ form, query, options }}
        />
    );
}
