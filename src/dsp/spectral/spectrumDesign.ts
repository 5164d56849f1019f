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
const MIN_AVERAGED_READINGS = 3;

const ROW_BANDS_PER_OCTAVE = 24;
/** A row takes its stage from a band of this many to the octave, which trades its sharpness in time against pitch. */
const ROW_STAGE_BANDS_PER_OCTAVE = 8;
/** A window of a third of a second. Longer ones would smear every bass note. */
const SLOWEST_ROW_STAGE = 3;
const MIN_BINS_PER_ROW = 1.5;

/** The fastest stage that resolves `bandwidthHz`. Stage `s` has a window of `fastWindowS * 2 ** s` seconds. */
function selectStage(bandwidthHz: number, fastWindowS: number): number {
    return clamp(Math.ceil(Math.log2(MIN_BINS_PER_BAND / (bandwidthHz * fastWindowS))), 0, STAGE_COUNT - 1);
}

function designRtaBand({ lowerHz, centreHz, upperHz }: Band, fastWindowS: number): RtaBandDesign {
    const stage = selectStage(upperHz - lowerHz, fastWindowS);
    const windowS = fastWindowS * 2 ** stage;

    // Tones a semitone apart beat unless the window resolves them. Averaging over one beat keeps the band steady.
    const semitoneHz = getBandwidthHz(centreHz, 12);
    const averageS = stage < selectStage(semitoneHz, fastWindowS) ? 1 / semitoneHz : 0;
    const averagedReadingCount = clamp(Math.round(averageS / INTERVAL_S), MIN_AVERAGED_READINGS, MAX_AVERAGED_READINGS);
    return { stage, lowerBin: lowerHz * windowS, upperBin: upperHz * windowS, averagedReadingCount };
}

function designRow(frequencyHz: number, fastWindowS: number, hopS: number): RowDesign {
    const stage = Math.min(selectStage(getBandwidthHz(frequencyHz, ROW_STAGE_BANDS_PER_OCTAVE), fastWindowS), SLOWEST_ROW_STAGE);
    const windowS = fastWindowS * 2 ** stage;

    // The bandwidth does not depend on the row's own stage, so noise shows no step where two stages meet.
    const minBandwidthHz = MIN_BINS_PER_ROW / (fastWindowS * 2 ** SLOWEST_ROW_STAGE);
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
