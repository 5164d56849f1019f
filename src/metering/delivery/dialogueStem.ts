import type { Source } from '@/stream/session';

const DIALOGUE_NAME = /^(dialogues?|dialog|dial|dia|dx|dlg)$/;
/** Words that say nothing about a stem's content. */
const GENERIC_WORD = /^(stems?|bus|mix|print|mono|stereo|lcr)$/;

function isDialogueName(name: string): boolean {
    const words = name.toLowerCase().split(/[\s\d._()[\]-]+/).filter((word) => word !== '' && !GENERIC_WORD.test(word));
    return words.length === 1 && DIALOGUE_NAME.test(words[0]);
}

/** The stem that is labelled, or else grouped, as dialogue. Of several, each holds only part of the dialogue, so none is returned. */
export function findDialogueStem<Stem extends Source>(stems: readonly Stem[]): Stem | undefined {
    const labelled = stems.filter(({ label }) => isDialogueName(label));
    const candidates = labelled.length > 0 ? labelled : stems.filter(({ group }) => isDialogueName(group));
    return candidates.length === 1 ? candidates[0] : undefined;
}
