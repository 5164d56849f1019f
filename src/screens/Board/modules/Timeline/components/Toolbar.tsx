import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import EarlierIcon from '@/assets/icons/chevron-left.svg';
import LaterIcon from '@/assets/icons/chevron-right.svg';
import ClearPointsIcon from '@/assets/icons/clear-points.svg';
import FitIcon from '@/assets/icons/fit.svg';
import InPointIcon from '@/assets/icons/in-point.svg';
import MinusIcon from '@/assets/icons/minus.svg';
import OutPointIcon from '@/assets/icons/out-point.svg';
import PlayheadIcon from '@/assets/icons/playhead.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import { Fill } from '@/components/Layout';
import { t } from '@/localisation';
import { hasPoints } from '@/metering/delivery/MeasurementControl';
import { RECORDS_PER_SECOND } from '@/metering/loudness/types';
import useMeasurement from '@/store/loudness/useMeasurement';
import { formatDuration } from '@/utility/formatDuration';
import MeterCaption from '../../shared/loudness/MeterCaption';
import { TOOLBAR_HEIGHT } from '../geometry';
import type { ViewportActions } from '../useViewport';
import { MAX_SPAN, MIN_SPAN, PAN_STEP } from '../viewport';

interface ViewButtonsProps {
    width: number;
    span: number;
    isFollowing: boolean;
    actions: ViewportActions;
}

interface ToolbarProps extends ViewButtonsProps {
    /** Where an in or out point would be set now. */
    getPointRecord(): number;
}

/** The module widths from which each optional part fits. The delivery check can also clear the points. */
const MIN_WIDTHS = { clear: 264, fit: 308, pan: 396, span: 490, titles: 680 };

const Container = styled.View`
    position: absolute;
    left: 0px;
    right: 0px;
    bottom: 0px;
    height: ${TOOLBAR_HEIGHT}px;
    flex-direction: row;
    align-items: center;
`;

const SpanLabel = styled(MeterCaption)`
    min-width: 48px;
    text-align: center;
`;

const ViewButtons = memo(({ width, span, isFollowing, actions }: ViewButtonsProps): ReactElement => {
    const plainIcon = { variant: 'plain', isIconOnly: true } as const;
    return (
        <>
            {width >= MIN_WIDTHS.pan && (
                <>
                    <Button {...plainIcon} title={t('timeline-earlier')} icon={EarlierIcon} onPress={() => actions.pan(-PAN_STEP)} />
                    <Button {...plainIcon} title={t('timeline-later')} icon={LaterIcon} onPress={() => actions.pan(PAN_STEP)} />
                </>
            )}
            <Button
                {...plainIcon}
                title={t('timeline-zoom-out')}
                icon={MinusIcon}
                disabled={span >= MAX_SPAN}
                onPress={() => actions.stepZoom('out')}
            />
            {width >= MIN_WIDTHS.span && (
                <SpanLabel testID="timeline-span" $fontSize={13}>{formatDuration(Math.round(span / RECORDS_PER_SECOND))}</SpanLabel>
            )}
            <Button
                {...plainIcon}
                title={t('timeline-zoom-in')}
                icon={PlusIcon}
                disabled={span <= MIN_SPAN}
                onPress={() => actions.stepZoom('in')}
            />
            {width >= MIN_WIDTHS.fit && <Button {...plainIcon} title={t('timeline-fit')} icon={FitIcon} onPress={actions.fit} />}
            <Button
                role="switch"
                aria-checked={isFollowing}
                title={t('timeline-follow')}
                icon={PlayheadIcon}
                isIconOnly={width < MIN_WIDTHS.titles}
                variant={isFollowing ? 'tinted' : 'plain'}
                onPress={actions.toggleFollowing}
            />
        </>
    );
});

export default function Toolbar({ getPointRecord, ...viewProps }: ToolbarProps): ReactElement {
    const { measurement, control } = useMeasurement();
    const { width } = viewProps;
    const pointButton = { variant: 'plain', isIconOnly: width < MIN_WIDTHS.titles } as const;
    return (
        <Container>
            <Button {...pointButton} title={t('timeline-set-in')} icon={InPointIcon} onPress={() => control.setInPoint(getPointRecord())} />
            <Button {...pointButton} title={t('timeline-set-out')} icon={OutPointIcon} onPress={() => control.setOutPoint(getPointRecord())} />
            {hasPoints(measurement) && width >= MIN_WIDTHS.clear && (
                <Button variant="plain" isIconOnly title={t('timeline-clear-points')} icon={ClearPointsIcon} onPress={() => control.clearPoints()} />
            )}
            <Fill />
            <ViewButtons {...viewProps} />
        </Container>
    );
}
