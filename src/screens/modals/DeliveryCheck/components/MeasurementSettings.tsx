import { memo, type ReactElement } from 'react';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import { Figure, Heading } from '@/components/Typography';
import { t } from '@/localisation';
import { hasPoints } from '@/metering/delivery/MeasurementControl';
import { useAppDispatch } from '@/store';
import { updateLoudnessSettings } from '@/store/loudness';
import useMeasurement from '@/store/loudness/useMeasurement';
import type { Session } from '@/stream/session';
import { describeRange } from '../checkText';

const MODES = ['timecode', 'continuous'] as const;

function MeasurementSettings({ session }: { session: Session }): ReactElement {
    const dispatch = useAppDispatch();
    const { measurement, control } = useMeasurement();
    return (
        <Column $gap={16}>
            <Heading>{t('delivery-measurement')}</Heading>
            <Field label={t('delivery-range')} hint={hasPoints(measurement) ? undefined : t('delivery-range-hint')}>
                <Row $gap={12} $wrap>
                    <Figure>{describeRange(measurement, session)}</Figure>
                    {hasPoints(measurement) && (
                        <Button title={t('timeline-clear-points')} variant="neutral" onPress={() => control.clearPoints()} />
                    )}
                </Row>
            </Field>
            <OptionGroup
                label={t('delivery-mode')}
                hint={t(`delivery-mode-${measurement.mode}-hint`)}
                options={MODES.map((mode) => ({ value: mode, title: t(`delivery-mode-${mode}`) }))}
                value={measurement.mode}
                onChange={(mode) => dispatch(updateLoudnessSettings({ mode }))}
            />
        </Column>
    );
}

export default memo(MeasurementSettings);
