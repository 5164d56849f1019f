import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { FREQUENCY_RANGES } from './frequencyRanges';
import Legend from './Legend';
import type { LegendPlacement } from './legendPlacement';

interface FrequencyLegendProps {
    placement: LegendPlacement;
    /** Of the module. */
    width: number;
}

/** A narrower module labels every other range. */
const MIN_WIDTH_FOR_ALL_LABELS = 210;

export default function FrequencyLegend({ placement, width }: FrequencyLegendProps): ReactElement {
    const { palette } = useTheme();
    const isAbridged = width < MIN_WIDTH_FOR_ALL_LABELS;
    const items = FREQUENCY_RANGES.map(({ label, colourIdx }, range) => {
        const text = range === FREQUENCY_RANGES.length - 1 ? t('room-frequency', { frequency: label }) : label;
        return { colour: palette[colourIdx], label: isAbridged && range % 2 === 1 ? '' : text };
    });
    return <Legend placement={placement} items={items} />;
}
