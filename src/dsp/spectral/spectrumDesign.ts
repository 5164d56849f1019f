import { clamp } from '@/utility/clamp';
import { FAST_FFT_SIZE, MAX_AVERAGED_READINGS, MAX_INPUT_HALVINGS, SPECTRUM_INTERVAL_MS, STAGE_COUNT } from '../kernels/spectral/constants';
import { type Band, getBandwidthHz, getOctaveBands, OCTAVE_FRACTIONS } from './octaveBands';
import { ROW_FREQUENCIES_HZ } from './spectrogramRows';

interface BinRange {
    stage: number;
    lowerBin: number;
    upperBin: number;
}

interface RtaBandDesign extends BinRange {
    averagedReadingCount: number;
}

interface RowDesign extends BinRange {
    /** How many readings the centre of the row's window lags behind that of stage 0. */
    delayReadingCount: number;
}

interface SpectrumDesign {
    inputHalvings: number;
    hopSampleCount: number;
    rtaBands: RtaBandDesign[];
    rows: RowDesign[];
}

const INTERVAL_S = SPECTRUM_INTERVAL_MS / 1000;
const MIN_ANALYSIS_RATE = 44100;
/** Three bins hold all but 0.1 dB of a Hann-windowed tone. */
const MIN_BINS_PER_BAND = 3;
const SEMITONE_RATIO = 2 ** (1 / 12);
const MIN_AVERAGE_S = 0.12;
/** A window of a third of a second. Longer ones smear every bass note. */
const SLOWEST_RESPONSIVE_STAGE = 3;

const ROW_BANDS_PER_OCTAVE = 24;
/** A row takes its stage from a band of this many to the octave, which trades its sharpness in time against pitch. */
const ROW_STAGE_BANDS_PER_OCTAVE = 8;
const MIN_BINS_PER_ROW = 1.5;

/** The fastest stage that resolves `bandwidthHz`. Stage `s` has a window of `fastWindowS * 2 ** s` seconds. */
function selectStage(bandwidthHz: number, fastWindowS: number): number {
    return clamp(Math.ceil(Math.log2(MIN_BINS_PER_BAND / (bandwidthHz * fastWindowS))), 0, STAGE_COUNT - 1);
}

/**
 * Tones a semitone apart beat unless the window resolves them. In the bass such a window would be sluggish, so a wide band
 * takes a shorter one, and is kept steady by an average over one beat.
 */
function designRtaBand({ lowerHz, centreHz, upperHz }: Band, fastWindowS: number): RtaBandDesign {
    const slowestBeatHz = getBandwidthHz(Math.min(centreHz, lowerHz * SEMITONE_RATIO), 12);
    const semitoneStage = selectStage(slowestBeatHz, fastWindowS);
    const stage = Math.max(selectStage(upperHz - lowerHz, fastWindowS), Math.min(semitoneStage, SLOWEST_RESPONSIVE_STAGE));
    const windowS = fastWindowS * 2 ** stage;
    const averageS = stage < semitoneStage ? 1 / slowestBeatHz : MIN_AVERAGE_S;
    const averagedReadingCount = Math.min(averageS / INTERVAL_S, MAX_AVERAGED_READINGS);
    return { stage, lowerBin: lowerHz * windowS, upperBin: upperHz * windowS, averagedReadingCount };
}

function designRow(frequencyHz: number, fastWindowS: number, hopS: number): RowDesign {
    const stage = Math.min(selectStage(getBandwidthHz(frequencyHz, ROW_STAGE_BANDS_PER_OCTAVE), fastWindowS), SLOWEST_RESPONSIVE_STAGE);
    const windowS = fastWindowS * 2 ** stage;

    // The bandwidth does not depend on the row's own stage, so noise shows no step where two stages meet.
    const minBandwidthHz = MIN_BINS_PER_ROW / (fastWindowS * 2 ** SLOWEST_RESPONSIVE_STAGE);
    const halfBandwidthHz = Math.max(getBandwidthHz(frequencyHz, ROW_BANDS_PER_OCTAVE), minBandwidthHz) / 2;

    const fastSpanS = fastWindowS + INTERVAL_S - hopS;
    return {
        stage,
        lowerBin: (frequencyHz - halfBandwidthHz) * windowS,
        upperBin: (frequencyHz + halfBandwidthHz) * windowS,
        delayReadingCount: Math.round(Math.max(0, windowS - fastSpanS) / 2 / INTERVAL_S),
    };
}

/** Returns the parameters of the spectrum kernel for a stream at `sampleRate`. */
export function designSpectrum(sampleRate: number): SpectrumDesign {
    const inputHalvings = clamp(Math.floor(Math.log2(sampleRate / MIN_ANALYSIS_RATE)), 0, MAX_INPUT_HALVINGS);
    const fastWindowS = FAST_FFT_SIZE * 2 ** inputHalvings / sampleRate;
    // Windows overlap by half or more, and a whole number of them end in each interval.
    const hopS = INTERVAL_S / Math.ceil(2 * INTERVAL_S / fastWindowS);
    return {
        inputHalvings,
        hopSampleCount: Math.ceil(hopS * sampleRate),
        rtaBands: OCTAVE_FRACTIONS.flatMap(getOctaveBands).map((band) => designRtaBand(band, fastWindowS)),
        rows: ROW_FREQUENCIES_HZ.map((frequencyHz) => designRow(frequencyHz, fastWindowS, hopS)),
    };
}
