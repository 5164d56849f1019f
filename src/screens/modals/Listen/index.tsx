import type { ReactElement } from 'react';
import Notice from '@/components/Notice';
import OptionGroup, { type Option } from '@/components/OptionGroup';
import Sheet from '@/components/Sheet';
import Slider from '@/components/Slider';
import Toggle from '@/components/Toggle';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { hasMasterAndStems } from '@/metering/listen/downmix';
import { useAppDispatch, useAppSelector } from '@/store';
import { updateSettings } from '@/store/settings';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { getSourceName } from '@/utility/connectionText';
import { formatSignedNumber } from '@/utility/formatNumber';

const MIN_GAIN_DB = -40;
const MAX_GAIN_DB = 20;

export default function Listen({ onClose }: { onClose(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const { listenOn, listenGainDb, listenSourceId } = useAppSelector((state) => state.settings);
    const sources = useAppSelector(selectDisplayedSources);

    const soloSourceId = sources.find(({ id }) => id === listenSourceId)?.id ?? null;
    const sourceOptions: Array<Option<string | null>> = [
        { value: null, title: t('listen-all-sources') },
        ...sources.map((source) => ({ value: source.id, title: getSourceName(source) })),
    ];

    return (
        <Sheet title={t('listen')} onClose={onClose}>
            {sources.length === 0 && <Notice colour="accent" title={t('listen-no-audio')} description={t('listen-no-audio-advice')} />}
            <Toggle
                label={t('listen-switch')}
                hint={t('listen-switch-hint')}
                value={listenOn}
                onChange={(value) => dispatch(updateSettings({ listenOn: value }))}
            />
            <Slider
                label={t('listen-gain')}
                value={listenGainDb}
                minimum={MIN_GAIN_DB}
                maximum={MAX_GAIN_DB}
                step={1}
                formatValue={(value) => t('listen-gain-value', { gain: formatSignedNumber(value) })}
                onChange={(value) => dispatch(updateSettings({ listenGainDb: value }))}
            />
            {sources.length > 1 && (
                <OptionGroup
                    label={t('listen-source')}
                    hint={hasMasterAndStems(sources) ? t('listen-all-hint') : undefined}
                    options={sourceOptions}
                    value={soloSourceId}
                    onChange={(value) => dispatch(updateSettings({ listenSourceId: value }))}
                />
            )}
            <Caption>{t('listen-downmix-hint')}</Caption>
        </Sheet>
    );
}
