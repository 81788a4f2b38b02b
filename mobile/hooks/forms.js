import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToDiscard, showProblem } from '../stores/overlays';
import { isSame } from '../utils/lists';

// Where a form's field has another name than the API's.
const FIELD_ON_FORM = { expiresAt: 'lastDay', offerId: 'offer' };

/** Throw this from a form's action to show messages beside their fields, as a refusal by the API does. */
export class FieldProblems extends Error {
    constructor(fields) {
        super(Object.values(fields)[0]);
        this.fields = fields;
    }
}

function showRefusal(form, error) {
    const problems = Object.entries(error.fields ?? {})
        .map(([field, message]) => [FIELD_ON_FORM[field] ?? field.split('.')[0], message])
        .filter(([name]) => name in form.getValues());
    problems.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    return problems.map(([, message]) => message);
}

/**
 * A handler that validates a form and runs `action`. A refusal shows beside its field, or else in a
 * toast. On a `long` form, whose errors may be out of view, a toast also points to them.
 */
export function submitting(form, action, { long = false } = {}) {
    const pointOut = (messages) =>
        long &&
        showProblem(messages.length === 1 ? messages[0] : `${messages.length} fields need another look.`);
    const submit = form.handleSubmit(
        async (values) => {
            try {
                await action(values);
            } catch (error) {
                const shown = showRefusal(form, error);
                if (shown.length > 0) pointOut(shown);
                else showProblem(error.message);
            }
        },
        (errors) => pointOut(Object.values(errors).map(({ message }) => message)),
    );
    return () => submit();
}

/** A form's first values: those that `saved` has, and `blank`'s for the rest. */
export const formValuesOf = (saved, blank) =>
    Object.fromEntries(
        Object.entries(blank).map(([name, empty]) => {
            const value = saved?.[name] ?? empty;
            return [name, empty === '' ? String(value) : value];
        }),
    );

/** Editors send only what changed, so that saving one field cannot undo what happened to another. */
export const changedValues = (form) =>
    Object.fromEntries(
        Object.entries(form.getValues()).filter(
            ([name, value]) => !isSame(value, form.formState.defaultValues[name]),
        ),
    );

/** Asks before unsaved changes are left behind. Call the result once they are saved, to leave without asking. */
export function useLeaveGuard(form) {
    const navigation = useNavigation();
    const saved = useRef(false);
    usePreventRemove(form.formState.isDirty, async ({ data }) => {
        if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
    });
    return (go = navigation.goBack) => {
        saved.current = true;
        go();
    };
}
