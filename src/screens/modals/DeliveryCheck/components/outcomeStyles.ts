import FailIcon from '@/assets/icons/fail.svg';
import InfoIcon from '@/assets/icons/info.svg';
import PassIcon from '@/assets/icons/pass.svg';
import WarningIcon from '@/assets/icons/warning.svg';
import type { IconSource } from '@/components/Icon';
import type { ColourRole } from '@/components/theme';
import type { Outcome } from '@/metering/delivery/verdict';

export const OUTCOME_STYLES: Record<Outcome, { icon: IconSource; colour: ColourRole }> = {
    pass: { icon: PassIcon, colour: 'pass' },
    fail: { icon: FailIcon, colour: 'danger' },
    incomplete: { icon: WarningIcon, colour: 'warning' },
    unjudged: { icon: InfoIcon, colour: 'warning' },
    playback: { icon: InfoIcon, colour: 'text' },
    empty: { icon: InfoIcon, colour: 'textSecondary' },
};
