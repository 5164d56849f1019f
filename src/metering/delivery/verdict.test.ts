import type { DialogueEstimate, ProgrammeFigures } from '../loudness/types';
import type { ReRender } from './mix';
import { getStandard, STANDARDS } from './standards';
import { judgeMix } from './verdict';

interface MixOptions {
    channelCount?: number;
    dialogue?: Partial<DialogueEstimate>;
    reRender?: ReRender;
}

function createFigures(overrides: Partial<ProgrammeFigures>): ProgrammeFigures {
    const coverage = { measuredSeconds: 3600, gapCount: 0, gapSeconds: 0, unplayedSeconds: 0 };
    return { integrated: -23, lra: 10, maxM: -15, maxS: -19, truePeak: -6, isClipped: false, ...coverage, ...overrides };
}

function judgeFigures(standardId: string, figures: Partial<ProgrammeFigures>, { channelCount = 6, dialogue, reRender }: MixOptions = {}) {
    return judgeMix(getStandard(standardId), {
        channelCount,
        figures: createFigures(figures),
        getDialogue: () => (dialogue ? { loudness: -27, share: 0.5, unkeyedSeconds: 0, ...dialogue } : null),
        getReRender: () => reRender ?? null,
    });
}

describe('limits', () => {
    it.each([
        [-23, 'pass'], [-22.76, 'pass'], [-22.74, 'fail'], [-23.24, 'pass'], [-23.26, 'fail'],
    ])('judges %d LUFS against a window as it is displayed', (integrated, expected) => {
        expect(judgeFigures('ebu-r128', { integrated }).outcome).toBe(expected);
    });

    it.each([[-0.96, 'pass'], [-0.94, 'fail']])('judges %d dBTP as it is displayed', (truePeak, expected) => {
        expect(judgeFigures('ebu-r128', { truePeak }).outcome).toBe(expected);
    });

    it.each([[-40, 'pass'], [-18, 'pass'], [-17.9, 'fail']])('judges %d LUFS against a maximum', (integrated, expected) => {
        expect(judgeFigures('atmos-music', { integrated }).outcome).toBe(expected);
    });

    it.each([[-18, 'pass'], [-17.9, 'fail']])('judges a Max S of %d against the short-form limit', (maxS, expected) => {
        expect(judgeFigures('ebu-r128-s1', { maxS }).outcome).toBe(expected);
    });

    it.each([
        ['uk-dpp', 'lra', { lra: 18.1 }],
        ['sony-aswg', 'duration', { measuredSeconds: 1799 }],
    ])('passes %s with a warning when its %s guide is missed', (standardId, name, figures) => {
        const { outcome, checks } = judgeFigures(standardId, figures);
        expect(outcome).toBe('pass');
        expect(checks).toContainEqual(expect.objectContaining({ name, status: 'advisory' }));
    });

    it('fails clipped input whatever the measured peak', () => {
        expect(judgeFigures('ebu-r128', { isClipped: true })).toMatchObject({ outcome: 'fail', advice: { headroomDb: null } });
    });

    it.each(STANDARDS.map(({ id }) => id))('gives silence no verdict against %s', (standardId) => {
        const silence = { integrated: -Infinity, maxS: -Infinity, truePeak: -Infinity };
        const verdict = judgeFigures(standardId, silence, { dialogue: { loudness: -Infinity, share: 0 } });
        expect(verdict).toMatchObject({ outcome: 'empty', advice: null });
        expect(verdict.checks.filter(({ status }) => status !== 'unknown')).toEqual([]);
    });
});

describe('coverage', () => {
    it.each([{ gapCount: 1 }, { unplayedSeconds: 0.1 }])('withholds a pass with %o', (figures) => {
        expect(judgeFigures('ebu-r128', figures).outcome).toBe('incomplete');
    });

    it('fails an incomplete programme that is already over', () => {
        expect(judgeFigures('ebu-r128', { gapCount: 1, truePeak: 0 }).outcome).toBe('fail');
    });
});

describe('gain advice', () => {
    it.each([
        [{ integrated: -25.04, truePeak: -6 }, 2, 3],
        [{ integrated: -27, truePeak: -3.5 }, 4, -1.5],
        [{ integrated: -20, truePeak: 0.5 }, -3, 1.5],
    ])('brings %o to the target with %d dB, leaving %d dB for true peak', (figures, gainDb, headroomDb) => {
        expect(judgeFigures('ebu-r128', figures).advice).toMatchObject({ gainDb, headroomDb });
    });
});

describe('playback levels', () => {
    it('never fails a mix', () => {
        expect(judgeFigures('spotify', { integrated: -6, truePeak: 1, isClipped: true }).outcome).toBe('playback');
    });

    it.each([
        ['spotify', { integrated: -9 }, -5],
        ['spotify', { integrated: -17, truePeak: -10 }, 3],
        ['spotify', { integrated: -20, truePeak: -5 }, 4],
        ['youtube', { integrated: -9 }, -5],
        ['youtube', { integrated: -20, truePeak: -10 }, 0],
    ])('%s plays %o with %d dB of gain', (standardId, figures, expected) => {
        expect(judgeFigures(standardId, figures).advice?.playbackGainDb).toBe(expected);
    });

    it.each([[-14, -1], [-13.9, -2]])('advises a Spotify mix at %d LUFS to keep to %d dBTP', (integrated, maximum) => {
        expect(judgeFigures('spotify', { integrated }).checks).toMatchObject([{ name: 'truePeak', maximum }]);
    });
});

describe('dialogue gating', () => {
    it('judges the dialogue estimate, not the level-gated figure', () => {
        expect(judgeFigures('netflix', { integrated: -18 }, { dialogue: { loudness: -27, share: 0.48 } })).toMatchObject({
            outcome: 'pass',
            basis: { loudness: -27, isEstimate: true, dialoguePercent: 48 },
        });
    });

    it.each(['atsc-a85', 'netflix', 'disney-plus'])('gives %s no loudness verdict without a dialogue stem', (standardId) => {
        const verdict = judgeFigures(standardId, { integrated: getStandard(standardId).targetLufs });
        expect(verdict).toMatchObject({ outcome: 'unjudged', basis: { missingInput: 'dialogueStem' }, advice: null });
    });

    it('fails an over without a dialogue stem', () => {
        expect(judgeFigures('netflix', { truePeak: -1.9 }).outcome).toBe('fail');
    });

    it.each([[0.144, 'unjudged'], [0.146, 'pass']])('at a dialogue share of %d Netflix is %s', (share, expected) => {
        expect(judgeFigures('netflix', { integrated: -24 }, { dialogue: { loudness: -27, share } }).outcome).toBe(expected);
    });

    it('keeps ATSC A/85 on dialogue however little there is', () => {
        expect(judgeFigures('atsc-a85', { integrated: -24 }, { dialogue: { loudness: -30, share: 0.05 } }).outcome).toBe('fail');
    });

    it('gives ATSC A/85 no verdict while the dialogue stem is silent', () => {
        expect(judgeFigures('atsc-a85', { integrated: -24 }, { dialogue: { loudness: -Infinity, share: 0 } }).outcome).toBe('unjudged');
    });

    it('withholds a pass when the dialogue stem missed part of the programme', () => {
        expect(judgeFigures('netflix', {}, { dialogue: { unkeyedSeconds: 2 } }).outcome).toBe('incomplete');
    });

    it.each([[-20, 'pass'], [-19.9, 'fail']])('judges a whole Disney+ mix of %d LUFS beside its dialogue', (integrated, expected) => {
        expect(judgeFigures('disney-plus', { integrated }, { dialogue: {} }).outcome).toBe(expected);
    });

    it('gives a stereo Disney+ mix no loudness verdict', () => {
        const verdict = judgeFigures('disney-plus', { integrated: -24.4 }, { channelCount: 2 });
        expect(verdict).toMatchObject({ outcome: 'unjudged', basis: { missingInput: 'surroundMix' } });
    });
});

describe('5.1 re-render', () => {
    it.each([true, false])('judges the 5.1 version of a wider mix, as an estimate only if it is the fold-down (%s)', (isFoldDown) => {
        const reRender = { figures: createFigures({ integrated: -18.5 }), isFoldDown };
        const verdict = judgeFigures('atmos-music', { integrated: -17, truePeak: 0 }, { channelCount: 12, reRender });
        expect(verdict).toMatchObject({ outcome: 'pass', basis: { isEstimate: isFoldDown } });
    });

    it('gives a wider source with no 5.1 version no verdict', () => {
        expect(judgeFigures('atmos-music', {}, { channelCount: 12 }).outcome).toBe('unjudged');
    });
});
