import { Fragment, type ReactElement } from 'react';
import type { Option } from '@/components/OptionGroup';
import { t } from '@/localisation';
import type { TypeSetting } from '@/screens/Board/modules/types';
import { SETTING_SCHEMAS } from '@/store/board/settingsSchema';
import { ChoiceControl, NumberControl, ScaleControls, ToggleControl } from './controls';
import PartAlphaField from './PartAlphaField';
import ReadoutOrderField from './ReadoutOrderField';
import StripsField from './StripsField';
import ZonesField from './ZonesField';

type ChoiceName = 'bridgeSources' | 'ballistics' | 'weighting' | 'kSystem' | 'loudnessUnit' | 'loudnessScale'
    | 'radarPeriodS' | 'rtaFraction' | 'vectorscopePair' | 'correlationRows';

const RADAR_PERIODS_S = [60, 120, 300, 600, 900, 1800, 3600];

function renderChoice<Value>(name: ChoiceName, values: Iterable<Value>, getTitle: (value: Value) => string, hint?: string): ReactElement {
    const options: Array<Option<Value>> = [...values].map((value) => ({ value, title: getTitle(value) }));
    return <ChoiceControl name={name} label={t(`setting-${name}`)} hint={hint} options={options} />;
}

const {
    bridgeSources, ballistics, weighting, kSystem, loudnessUnit, loudnessScale, rtaFraction, vectorscopePair, correlationRows,
} = SETTING_SCHEMAS;

/** The field of each setting, in the order that the sheet shows them. */
const FIELDS: Record<TypeSetting, ReactElement | null> = {
    bridgeSources: renderChoice('bridgeSources', bridgeSources.options, (value) => t(`setting-bridgeSources-${value}`)),
    vectorscopePair: renderChoice('vectorscopePair', vectorscopePair.options, (value) => (
        t(value === 'downmix' ? 'setting-vectorscopePair-downmix' : `speaker-pair-${value}`)
    )),
    correlationRows: renderChoice('correlationRows', correlationRows.options, (value) => t(`setting-correlationRows-${value}`)),
    radarPeriodS: renderChoice('radarPeriodS', RADAR_PERIODS_S, (seconds) => t('setting-minutes', { minutes: seconds / 60 })),
    rtaFraction: renderChoice('rtaFraction', rtaFraction.values, (fraction) => t('setting-octave', { fraction })),
    rtaRefDb: <NumberControl name="rtaRefDb" label={t('setting-rtaRefDb')} hint={t('setting-rtaRefDb-hint')} />,
    ballistics: renderChoice('ballistics', ballistics.options, (value) => t(`setting-ballistics-${value}`)),
    rmsWindowMs: <NumberControl name="rmsWindowMs" label={t('setting-rmsWindowMs')} hint={t('setting-rmsWindowMs-hint')} />,
    weighting: renderChoice('weighting', weighting.options, (value) => t(`setting-weighting-${value}`), t('setting-weighting-hint')),
    peakHold: <ToggleControl name="peakHold" />,
    kSystem: renderChoice('kSystem', kSystem.options, (value) => t(`setting-kSystem-${value}`)),
    scaleMinDb: <ScaleControls minimumName="scaleMinDb" maximumName="scaleMaxDb" />,
    // Shares the row of scaleMinDb.
    scaleMaxDb: null,
    zones: <ZonesField />,
    strips: <StripsField />,
    partAlpha: <PartAlphaField />,
    readoutOrder: <ReadoutOrderField />,
    lraLarge: <ToggleControl name="lraLarge" />,
    loudnessUnit: renderChoice('loudnessUnit', loudnessUnit.options, (value) => t(`setting-loudnessUnit-${value}`)),
    loudnessScale: renderChoice('loudnessScale', loudnessScale.options, (value) => t(`setting-loudnessScale-${value}`)),
};

export default function TypeSettingFields({ names }: { names: readonly string[] }): ReactElement {
    const shownFields = Object.entries(FIELDS).filter(([name]) => names.includes(name));
    return <>{shownFields.map(([name, field]) => <Fragment key={name}>{field}</Fragment>)}</>;
}
