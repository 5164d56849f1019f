import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import PassIcon from '@/assets/icons/pass.svg';
import Button from '@/components/Button';
import { Hairline } from '@/components/Layout';
import ScrollScreen from '@/components/ScrollScreen';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { createMix } from '@/metering/delivery/mix';
import { STANDARD_CATEGORIES, STANDARDS } from '@/metering/delivery/standards';
import { judgeMix } from '@/metering/delivery/verdict';
import { useAppSelector } from '@/store';
import { selectReRenderSource } from '@/store/loudness/selectors';
import { useEngine } from '@/utility/services';
import usePeriodicRender from '@/utility/usePeriodicRender';
import DeliveryCheck from '../modals/DeliveryCheck';
import CategoryHeader from './components/CategoryHeader';
import StandardRow from './components/StandardRow';
import { describeMixVerdict } from './standardText';

const REFRESH_INTERVAL_MS = 1000;
const TABLE_MIN_WIDTH = 800;

export default function Standards(): ReactElement {
    const engine = useEngine();
    const session = useAppSelector((state) => state.connection.session);
    const reRenderSourceId = useAppSelector(selectReRenderSource)?.id ?? null;
    const hasColumns = useWindowDimensions().width >= TABLE_MIN_WIDTH;
    const isFocused = useIsFocused();
    const [isCheckOpen, setIsCheckOpen] = useState(false);

    const input = engine && session && { loudness: engine.loudness, session, source: session.sources[0] };
    const mix = input && createMix(input, input.loudness.getReading(input.source.id).figures, reRenderSourceId);
    usePeriodicRender(REFRESH_INTERVAL_MS, isFocused && mix !== null);

    const action = input && <Button title={t('delivery-title')} icon={PassIcon} onPress={() => setIsCheckOpen(true)} />;

    return (
        <ScrollScreen title={t('tab-standards')} action={action}>
            {STANDARD_CATEGORIES.map((category) => (
                <View key={category}>
                    <CategoryHeader category={category} hasColumns={hasColumns} />
                    <View role="radiogroup" aria-label={t(`standards-category-${category}`)}>
                        {STANDARDS.filter((standard) => standard.category === category).map((standard) => (
                            <Fragment key={standard.id}>
                                <Hairline />
                                <StandardRow
                                    standard={standard}
                                    verdict={mix && describeMixVerdict(judgeMix(standard, mix))}
                                    hasColumns={hasColumns}
                                />
                            </Fragment>
                        ))}
                    </View>
                </View>
            ))}
            <Caption>{t('standards-footnote')}</Caption>
            {isCheckOpen && input && <DeliveryCheck input={input} onClose={() => setIsCheckOpen(false)} />}
        </ScrollScreen>
    );
}
