import { useState } from 'react';
import { showProblem } from '../../stores/overlays';
import { findPosition } from '../../utils/position';
import { Button } from '../ui';

export function LocateButton({ onFound }) {
    const [locating, setLocating] = useState(false);

    async function locate() {
        setLocating(true);
        const position = await findPosition({ precisely: true });
        setLocating(false);
        if (position) onFound(position);
        else showProblem('Location unavailable. Allow it for Townpick, then try again.');
    }

    return (
        <Button
            title="Use my current location"
            icon="navigate-outline"
            variant="soft"
            compact
            busy={locating}
            onPress={locate}
        />
    );
}
