import { create } from 'zustand';

export const useOverlays = create(() => ({ toast: null, dialog: null, openSheets: 0 }));

export const showToast = (message) => useOverlays.setState({ toast: { message } });
export const showProblem = (message) => useOverlays.setState({ toast: { message, isProblem: true } });
export const hideToast = () => useOverlays.setState({ toast: null });

/** Shows `{ title, message, yes, no?, harmless? }` in a dialog, and gives the answer. */
export const askFirst = (question) =>
    new Promise((resolve) => {
        const answer = (agreed) => {
            useOverlays.setState({ dialog: null });
            resolve(agreed);
        };
        useOverlays.setState({ dialog: { ...question, answer } });
    });

export const askToDiscard = () =>
    askFirst({
        title: 'Discard your changes?',
        message: 'What you changed here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
    });

export const countOpenSheet = (change) =>
    useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets + change }));
