import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import EarlierIcon from '@/assets/icons/chevron-left.svg';
import LaterIcon from '@/assets/icons/chevron-right.svg';
import FitIcon from '@/assets/icons/fit.svg';
import MinusIcon from '@/assets/icons/minus.svg';
import PlayheadIcon from '@/assets/icons/playhead.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import { t } from '@/localisation';
import { RECORDS_PER_SECOND } from '@/metering/loudness/types';
import { formatDuration } from '@/utility/formatDuration';
import MeterCaption from '../../shared/loudness/MeterCaption';
import type { ToolbarLayout } from '../toolbarLayout';
import type { ViewportActions } from '../useViewport';
import { MAX_SPAN, MIN_SPAN, PAN_STEP } from '../viewport';

export interface ViewButtonsProps {
    layout: ToolbarLayout;
    span: number;
    isFollowing: boolean;
    actions: ViewportActions;
}

const IconButton = styled(Button).attrs({ variant: 'plain', isIconOnly: true })``;

const SpanLabel = styled(MeterCaption)`
    width: 72px;
    text-align: center;
`;

/** Rounds to whole seconds, minutes or hours, so that the label stays short. */
function formatSpan(span: number): string {
    const seconds = span / RECORDS_PER_SECOND;
    const unitSeconds = [3600, 60].find((candidate) => seconds >= 10 * candidate) ?? 1;
    return formatDuration(Math.round(seconds / unitSeconds) * unitSeconds);
}

/** The alternative to pinching and dragging. */
function ViewButtons({ layout, span, isFollowing, actions }: ViewButtonsProps): ReactElement {
    const { stepZoom, pan, fit, toggleFollowing } = actions;
    return (
        <>
            <IconButton title={t('timeline-zoom-out')} icon={MinusIcon} disabled={span >= MAX_SPAN} onPress={() => stepZoom('out')} />
            {layout.hasSpan && <SpanLabel testID="timeline-span" $fontSize={13}>{formatSpan(span)}</SpanLabel>}
            <IconButton title={t('timeline-zoom-in')} icon={PlusIcon} disabled={span <= MIN_SPAN} onPress={() => stepZoom('in')} />
            {layout.hasFit && <IconButton title={t('timeline-fit')} icon={FitIcon} onPress={fit} />}
            {layout.hasPan && <IconButton title={t('timeline-earlier')} icon={EarlierIcon} onPress={() => pan(-PAN_STEP)} />}
            {layout.hasPan && <IconButton title={t('timeline-later')} icon={LaterIcon} onPress={() => pan(PAN_STEP)} />}
            <Button
                role="switch"
                aria-checked={isFollowing}
                title={t('timeline-follow')}
                icon={PlayheadIcon}
                isIconOnly={!layout.hasTitles}
                variant={isFollowing ? 'tinted' : 'plain'}
                onPress={toggleFollowing}
            />
        </>
    );
}

export default memo(ViewButtons);
