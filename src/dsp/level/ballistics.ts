export type Ballistics = 'iec' | 'din' | 'bbc';

interface BallisticsDesign {
    fallDbPerSecond: number;
    /** Time constants fitted to the meter's tone-burst table, and the gain that makes a steady sine read its peak. */
    quasiPeak?: { fastAttackMs: number; slowAttackMs: number; makeUpDb: number };
}

export const BALLISTICS_DESIGNS: Record<Ballistics, BallisticsDesign> = {
    iec: { fallDbPerSecond: 20 / 1.7 },
    din: { fallDbPerSecond: 20 / 1.5, quasiPeak: { fastAttackMs: 0.85, slowAttackMs: 2.3, makeUpDb: 0.213 } },
    bbc: { fallDbPerSecond: 24 / 2.8, quasiPeak: { fastAttackMs: 1.15, slowAttackMs: 4.6, makeUpDb: 0.23 } },
};
