import type { RootState } from '..';

/** The meters show a sender's last readings while no audio can arrive. */
export function selectIsFrozen({ connection }: RootState): boolean {
    return !connection.isDemo && connection.session !== null && connection.link.status !== 'live';
}

export function selectIsBehind({ connection: { link } }: RootState): boolean {
    return link.status === 'live' && link.isBehind;
}
