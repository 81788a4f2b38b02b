import { create } from 'zustand';

const useOpenSheet = create(() => ({ sheet: null }));

/** Shows `render(finish)` over the app, as a system sheet would be, and gives what it finishes with. */
export const showStandInSheet = (render) =>
    new Promise((resolve) => {
        const finish = (result) => {
            useOpenSheet.setState({ sheet: null });
            resolve(result);
        };
        useOpenSheet.setState({ sheet: render(finish) });
    });

export const StandInSheets = () => useOpenSheet().sheet;
