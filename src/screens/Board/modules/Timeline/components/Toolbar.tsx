import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import ClearPointsIcon from '@/assets/icons/clear-points.svg';
import InPointIcon from '@/assets/icons/in-point.svg';
import OutPointIcon from '@/assets/icons/out-point.svg';
import Button from '@/components/Button';
import { Fill } from '@/components/Layout';
import { t } from '@/localisation';
import { hasPoints } from '@/metering/delivery/MeasurementControl';
import useMeasurement from '@/store/loudness/useMeasurement';
import ViewButtons, { type ViewButtonsProps } from './ViewButtons';

interface ToolbarProps extends ViewButtonsProps {
    /** Where an in or out point would be set now. */
    getPointRecord(): number;
}

/** Takes a tap on a disabled button, which would otherwise open the module's settings. */
const Container = styled.Pressable<{ $isWrapped: boolean }>`
    position: absolute;
    right: 0px;
    bottom: 0px;
    flex-direction: row;
    flex-wrap: ${({ $isWrapped }) => ($isWrapped ? 'wrap' : 'nowrap')};
    align-items: center;
    align-content: center;
`;

export default function Toolbar({ getPointRecord, ...viewProps }: ToolbarProps): ReactElement {
    const { measurement, control } = useMeasurement();
    const { isBesidePlot, width, height, hasTitles, hasClear } = viewProps.layout;
    return (
        <Container accessible={false} tabIndex={-1} $isWrapped={isBesidePlot} style={{ width, height }}>
            <Button
                title={t('timeline-set-in')}
                icon={InPointIcon}
                variant="plain"
                isIconOnly={!hasTitles}
                onPress={() => control.setInPoint(getPointRecord())}
            />
            <Button
                title={t('timeline-set-out')}
                icon={OutPointIcon}
                variant="plain"
                isIconOnly={!hasTitles}
                onPress={() => control.setOutPoint(getPointRecord())}
            />
            {hasClear && (
                <Button
                    title={t('timeline-clear-points')}
                    icon={ClearPointsIcon}
                    variant="plain"
                    isIconOnly
                    disabled={!hasPoints(measurement)}
                    onPress={() => control.clearPoints()}
                />
            )}
            {!isBesidePlot && <Fill />}
            <ViewButtons {...viewProps} />
        </Container>
    );
}
