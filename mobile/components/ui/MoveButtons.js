import { IconButton } from './Button';

export const MoveButtons = ({ title, index, count, disabled, onMove }) => (
    <>
        <IconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            disabled={disabled || index === 0}
            onPress={() => onMove(-1)}
        />
        <IconButton
            icon="arrow-down"
            label={`Move ${title} down`}
            disabled={disabled || index === count - 1}
            onPress={() => onMove(1)}
        />
    </>
);
