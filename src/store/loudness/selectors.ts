import { createSelector } from '@reduxjs/toolkit';
import { findDialogueStem } from '@/metering/delivery/dialogueStem';
import { findSource } from '@/utility/findSource';
import type { RootState } from '..';
import { selectDisplayedSources } from '../stems/selectors';

export const selectDialogueCandidates = createSelector([selectDisplayedSources], (sources) => sources.slice(1));

export const selectReRenderCandidates = createSelector([selectDialogueCandidates], (stems) => {
    return stems.filter(({ format }) => format === '5.1');
});

/** A stem that was chosen in another session gives way to this session's own dialogue stem. */
export const selectDialogueSource = createSelector(
    [selectDialogueCandidates, (state: RootState) => state.loudness.dialogueSource],
    (stems, choice) => {
        if (choice === 'none') {
            return undefined;
        }
        const chosenStem = choice === 'automatic' ? undefined : findSource(stems, choice.id, choice.label);
        return chosenStem ?? findDialogueStem(stems);
    },
);

export const selectReRenderSource = createSelector(
    [selectReRenderCandidates, (state: RootState) => state.loudness.reRenderSource],
    (stems, choice) => (choice ? findSource(stems, choice.id, choice.label) : undefined),
);
