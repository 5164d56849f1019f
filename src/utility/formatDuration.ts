import { t } from '@/localisation';

/** Such as `0.4 s`, `1 min 30 s` or `2 h`. Tenths are kept only under a minute. */
export function formatDuration(totalSeconds: number): string {
    if (totalSeconds < 60) {
        return t('duration-seconds', { seconds: Math.round(totalSeconds * 10) / 10 });
    }
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = Math.floor(totalSeconds) % 60;
    return [
        hours > 0 && t('duration-hours', { hours }),
        minutes > 0 && t('duration-minutes', { minutes }),
        seconds > 0 && t('duration-seconds', { seconds }),
    ].filter(Boolean).join(' ');
}
