import { FORMAT_SPEAKERS } from '@/stream/formats';
import type { Session, Source } from '@/stream/session';
import type { DialogueEstimate, LoudnessQueries, ProgrammeFigures } from '../loudness/types';

/** The 5.1 version of a wider mix. */
export interface ReRender {
    figures: ProgrammeFigures;
    /** True for Cupola's own fold-down, false for a source that the user nominated. */
    isFoldDown: boolean;
}

/** What a verdict is based on. The two methods cost a query each, so only standards that need them call them. */
export interface Mix {
    channelCount: number;
    figures: ProgrammeFigures;
    getDialogue(): DialogueEstimate | null;
    getReRender(): ReRender | null;
}

export interface MixInput {
    loudness: LoudnessQueries;
    session: Session;
    source: Source;
}

export function isWiderThanReRender(channelCount: number): boolean {
    return channelCount > FORMAT_SPEAKERS['5.1'].length;
}

function findReRender({ loudness, session, source }: MixInput, reRenderSourceId: string | null): ReRender | null {
    // The nominated source and the fold-down are both versions of the master.
    if (source.id !== session.sources[0].id) {
        return null;
    }
    if (reRenderSourceId !== null) {
        return { figures: loudness.getReading(reRenderSourceId).figures, isFoldDown: false };
    }
    const figures = loudness.getFoldDownFigures();
    return figures && { figures, isFoldDown: true };
}

export function createMix(input: MixInput, figures: ProgrammeFigures, reRenderSourceId: string | null): Mix {
    return {
        channelCount: input.source.speakers.length,
        figures,
        getDialogue: () => input.loudness.getDialogueEstimate(input.source.id),
        getReRender: () => findReRender(input, reRenderSourceId),
    };
}
