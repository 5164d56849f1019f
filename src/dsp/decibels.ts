export function amplitudeToDb(amplitude: number): number {
    return 20 * Math.log10(amplitude);
}

export function powerToDb(power: number): number {
    return 10 * Math.log10(power);
}

export function dbToAmplitude(levelDb: number): number {
    return 10 ** (levelDb / 20);
}
