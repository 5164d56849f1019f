import { roundToTenth } from '@/utility/formatNumber';
import type { ProgrammeFigures } from '../loudness/types';
import { isWiderThanReRender, type Mix } from './mix';
import type { Standard } from './standards';

export const SPARSE_DIALOGUE_PERCENT = 15;

/** How the judged loudness was measured. */
type Method = 'programme' | 'dialogue' | 'reRender' | 'foldDown';

/** Why the loudness that a standard is defined on cannot be measured. */
type MissingInput = 'dialogueStem' | 'dialogue' | 'dialogueShare' | 'surroundMix' | 'reRender';

/** The measurement that a standard judges. */
export interface Basis {
    method: Method;
    /** LUFS; null when `missingInput` is set. */
    loudness: number | null;
    missingInput?: MissingInput;
    /** Every limit other than the target is judged on these. */
    figures: ProgrammeFigures;
    isEstimate: boolean;
    /** Rounded as displayed. */
    dialoguePercent?: number;
}

/** A dialogue-gated standard is never judged by the level-gated figure. Where it changes to such a target, there is no verdict. */
function selectDialogueBasis(programme: Basis, standard: Standard, mix: Mix): Basis {
    const createUnjudgedBasis = (missingInput: MissingInput): Basis => ({ ...programme, method: 'dialogue', loudness: null, missingInput });
    if (standard.stereoTarget && mix.channelCount <= 2) {
        return createUnjudgedBasis('surroundMix');
    }
    const dialogue = mix.getDialogue();
    if (!dialogue) {
        return createUnjudgedBasis('dialogueStem');
    }
    if (programme.loudness === -Infinity) {
        return { ...programme, method: 'dialogue' };
    }
    if (dialogue.loudness === -Infinity) {
        return createUnjudgedBasis('dialogue');
    }
    const dialoguePercent = Math.round(dialogue.share * 100);
    if (standard.sparseDialogueTarget && dialoguePercent < SPARSE_DIALOGUE_PERCENT) {
        return createUnjudgedBasis('dialogueShare');
    }
    // Time that only the dialogue stem missed has to be played again too. A gap in the stream is missed by both.
    const unkeyedSeconds = Math.max(0, roundToTenth(dialogue.unkeyedSeconds - mix.figures.gapSeconds));
    const figures = { ...mix.figures, unplayedSeconds: mix.figures.unplayedSeconds + unkeyedSeconds };
    return { ...programme, method: 'dialogue', loudness: dialogue.loudness, figures, isEstimate: true, dialoguePercent };
}

function selectReRenderBasis(programme: Basis, mix: Mix): Basis {
    const reRender = mix.getReRender();
    if (!reRender) {
        return { ...programme, method: 'reRender', loudness: null, missingInput: 'reRender' };
    }
    const { figures, isFoldDown } = reRender;
    return { ...programme, method: isFoldDown ? 'foldDown' : 'reRender', loudness: figures.integrated, figures, isEstimate: isFoldDown };
}

export function selectBasis(standard: Standard, mix: Mix): Basis {
    const { figures } = mix;
    const programme: Basis = { method: 'programme', loudness: figures.integrated, figures, isEstimate: false };
    if (standard.gating === 'dialogue') {
        return selectDialogueBasis(programme, standard, mix);
    }
    return standard.usesReRender && isWiderThanReRender(mix.channelCount) ? selectReRenderBasis(programme, mix) : programme;
}
