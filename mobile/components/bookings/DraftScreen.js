import { useNavigation } from '@react-navigation/native';
import { LIMITS, readWholeNumber } from '@townpick/rules';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { submitting } from '../../hooks/forms';
import { updateDraft } from '../../stores/drafts';
import { showCount } from '../../utils/bookings';
import { quoteFor, showMoney } from '../../utils/money';
import { AmountBar, Button, Picture, Screen } from '../ui';

/**
 * The frame of the Booking and Order forms: a running total, and Continue. What is typed goes into
 * the offer's draft as it changes, so leaving loses nothing. `counted` names the field that multiplies
 * the price, and `extra` adds to what Checkout gets.
 */
export function DraftScreen({ title, offer, form, counted, extra, children }) {
    const navigation = useNavigation();
    const count =
        readWholeNumber(useWatch({ control: form.control, name: counted }), { min: 1, max: LIMITS.count })
            .value ?? 1;

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values }) => updateDraft(offer.id, { typed: values }),
            }),
        [form, offer.id],
    );

    const goToCheckout = submitting(form, (values) => {
        updateDraft(offer.id, { details: { ...values, ...extra, [counted]: count } });
        navigation.navigate('Checkout', { id: offer.id });
    });

    return (
        <Screen
            title={title}
            subtitle={offer.title}
            end={<Picture url={offer.imageUrl} size={44} />}
            footer={
                <AmountBar
                    label={`Total for ${showCount({ [counted]: count })}`}
                    amount={showMoney(quoteFor(offer, count).total, offer.currency)}
                >
                    <Button title="Continue" iconAfter="arrow-forward" fill onPress={goToCheckout} />
                </AmountBar>
            }
        >
            {children}
        </Screen>
    );
}
