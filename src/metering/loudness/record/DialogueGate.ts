import { lufsToPower, powerToLufs } from '@/dsp/loudness/lufs';
import type { Unsubscribe } from '@/utility/Emitter';
import { RECORDS_PER_SECOND, type DialogueEstimate, type RecordRange } from '../types';
import { ABSOLUTE_GATE_POWER } from './GatingHistogram';
import { BLOCK_LENGTH, getMeanPower } from './LoudnessWindows';
import type { ProgrammeRecord } from './ProgrammeRecord';
import { SummaryTree } from './SummaryTree';

/** A record of the dialogue source holds speech above this level, which lies between room tone and quiet dialogue. */
const SPEECH_THRESHOLD_POWER = lufsToPower(-50);
/** A pause of up to this many records, between words, belongs to its phrase. */
const MAX_PAUSE_LENGTH = 3;
/** How far from a block's last record the records that decide it can lie. */
const CONTEXT_LENGTH = BLOCK_LENGTH + MAX_PAUSE_LENGTH;

// Fields of a dialogue summary.
const BLOCK_POWER_SUM = 0;
const BLOCK_COUNT = 1;
const MEASURED_COUNT = 2;
const PHRASE_COUNT = 3;
const UNKEYED_COUNT = 4;
const FIELD_COUNT = 5;

/** Whether each record lies in a phrase. */
function findPhrases(dialoguePowers: number[]): boolean[] {
    const isInPhrase: boolean[] = new Array(dialoguePowers.length).fill(false);
    let previousSpeech = -Infinity;
    for (let index = 0; index < dialoguePowers.length; index++) {
        if (dialoguePowers[index] > SPEECH_THRESHOLD_POWER) {
            const pauseLength = index - previousSpeech - 1;
            if (pauseLength > 0 && pauseLength <= MAX_PAUSE_LENGTH) {
                isInPhrase.fill(true, previousSpeech, index);
            }
            isInPhrase[index] = true;
            previousSpeech = index;
        }
    }
    return isInPhrase;
}

/** Measures the blocks of `programme` that a phrase of `dialogue` spans. It reads stored powers, so it covers earlier passes too. */
export class DialogueGate {
    private readonly summaries = new SummaryTree({
        fieldCount: FIELD_COUNT,
        sumFieldCount: FIELD_COUNT,
        scanRecords: (start, end, summary) => this.scanRecords(start, end, summary),
    });
    private readonly subscriptions: Unsubscribe[];

    constructor(readonly programme: ProgrammeRecord, readonly dialogue: ProgrammeRecord) {
        programme.store.visitPages(-Infinity, Infinity, (start, end) => this.summaries.invalidate(start, end));
        this.subscriptions = [programme, dialogue].map(({ powerChanges }) => (
            powerChanges.subscribe((record) => this.summaries.invalidate(record - CONTEXT_LENGTH, record + CONTEXT_LENGTH + 1))
        ));
    }

    getEstimate({ start, end }: RecordRange): DialogueEstimate {
        const records = this.summaries.summarise(start, end);
        const blocks = this.summaries.summarise(start + BLOCK_LENGTH - 1, end);
        const unkeyedCount = Math.max(records[UNKEYED_COUNT], this.dialogue.gaps.count(start, end).recordCount);
        return {
            loudness: blocks[BLOCK_COUNT] === 0 ? -Infinity : powerToLufs(blocks[BLOCK_POWER_SUM] / blocks[BLOCK_COUNT]),
            share: records[MEASURED_COUNT] === 0 ? 0 : records[PHRASE_COUNT] / records[MEASURED_COUNT],
            unkeyedSeconds: unkeyedCount / RECORDS_PER_SECOND,
        };
    }

    release(): void {
        this.subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    private scanRecords(start: number, end: number, summary: number[]): void {
        const powers = this.programme.store.readPowers(start - CONTEXT_LENGTH, end);
        const dialoguePowers = this.dialogue.store.readPowers(start - CONTEXT_LENGTH, end + CONTEXT_LENGTH);
        const isInPhrase = findPhrases(dialoguePowers);
        let phraseLength = 0;
        for (let index = 0; index < powers.length; index++) {
            phraseLength = isInPhrase[index] ? phraseLength + 1 : 0;
            if (index < CONTEXT_LENGTH || Number.isNaN(powers[index])) {
                continue;
            }
            summary[MEASURED_COUNT]++;
            summary[PHRASE_COUNT] += isInPhrase[index] ? 1 : 0;
            summary[UNKEYED_COUNT] += Number.isNaN(dialoguePowers[index]) ? 1 : 0;

            // A phrase begins and ends inside a record, so it spans a block only if it also reaches the record on either side.
            const isSpanned = phraseLength > BLOCK_LENGTH && isInPhrase[index + 1];
            const blockPower = isSpanned ? getMeanPower(powers, index - BLOCK_LENGTH + 1, BLOCK_LENGTH) : 0;
            if (blockPower > ABSOLUTE_GATE_POWER) {
                summary[BLOCK_POWER_SUM] += blockPower;
                summary[BLOCK_COUNT]++;
            }
        }
    }
}
