import type { ColourRole } from '@/components/theme';
import { t } from '@/localisation';
import type { SenderTarget } from '@/metering/connection/types';
import type { SourceState } from '@/stream/AudioSource';
import type { Session, Source } from '@/stream/session';

interface LinkDescription {
    status: string;
    colour: ColourRole;
    problem?: { title: string; description?: string };
}

type Problem = 'unreachable' | 'waiting' | 'full' | 'incompatible';

function describeProblem(problem: Problem, target: SenderTarget): LinkDescription {
    return {
        status: t(`link-${problem}`),
        colour: 'warning',
        problem: { title: t(`link-${problem}-title`, { name: target.name }), description: t(`link-${problem}-advice`) },
    };
}

export function describeLink(link: SourceState, target: SenderTarget): LinkDescription {
    switch (link.status) {
        case 'stopped':
            return { status: t('link-searching'), colour: 'textSecondary' };
        case 'connecting':
            return link.hasFailed ? describeProblem('unreachable', target) : { status: t('link-connecting'), colour: 'textSecondary' };
        case 'live':
            return link.isBehind ? { status: t('link-behind'), colour: 'warning' } : { status: t('link-connected'), colour: 'pass' };
        case 'lost':
            return { status: t('link-lost'), colour: 'warning', problem: { title: t('link-lost-title') } };
        default:
            return describeProblem(link.status, target);
    }
}

export function describeSession(session: Session): string {
    return t('session-summary', { format: session.sources[0].format, rate: session.sampleRate / 1000 });
}

/** A host may leave a track unnamed. */
export function getSourceName(source: Source): string {
    return source.label.trim() || t(source.role === 'master' ? 'master' : 'unnamed-stem');
}
