import { act } from '@testing-library/react-native';

/** Moves the fake clock on, and lets whatever that sets off finish. */
export const letPass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
