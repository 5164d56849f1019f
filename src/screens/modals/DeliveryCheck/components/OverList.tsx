import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import ChevronIcon from '@/assets/icons/chevron-right.svg';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import { Column, Fill, Hairline } from '@/components/Layout';
import { TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Figure, Heading, Text } from '@/components/Typography';
import { t } from '@/localisation';
import type { Assessment, LocatedOver } from '@/metering/delivery/assessment';
import { useAppSelector } from '@/store';
import { formatLevel } from '@/utility/formatNumber';
import { describeOverLevel, listOverNotes } from '../overText';

interface OverListProps {
    assessment: Assessment;
    onLocate(record: number): void;
}

const COLLAPSED_ROW_COUNT = 5;

const RowContent = styled.View`
    flex-direction: row;
    align-items: center;
    gap: 14px;
    min-height: ${TOUCH_TARGET}px;
`;

function OverRow({ over, onPress }: { over: LocatedOver; onPress?(): void }): ReactElement {
    const { time, speaker } = over;
    const level = describeOverLevel(over);
    const content = (
        <RowContent testID="over">
            <Figure>{time}</Figure>
            <Fill><Text $colour="textSecondary">{speaker}</Text></Fill>
            <Figure $colour="danger">{level}</Figure>
            {onPress && <Icon source={ChevronIcon} size={16} />}
        </RowContent>
    );
    if (!onPress) {
        return content;
    }
    return <Touchable aria-label={t('delivery-over-label', { time, speaker, level })} onPress={onPress}>{content}</Touchable>;
}

export default function OverList({ assessment, onLocate }: OverListProps): ReactElement {
    const hasTimeline = useAppSelector((state) => state.board.modules.some(({ type }) => type === 'timeline'));
    const [isExpanded, setIsExpanded] = useState(false);
    const { overs, ceilingDbtp } = assessment;
    const visibleOvers = isExpanded ? overs : overs.slice(0, COLLAPSED_ROW_COUNT);

    return (
        <Column $gap={6}>
            <Heading>{t('delivery-overs', { ceiling: formatLevel(ceilingDbtp) })}</Heading>
            <View>
                {visibleOvers.map((over) => (
                    <Fragment key={over.record}>
                        <OverRow over={over} onPress={hasTimeline ? () => onLocate(over.record) : undefined} />
                        <Hairline />
                    </Fragment>
                ))}
            </View>
            {visibleOvers.length < overs.length && (
                <Button title={t('delivery-overs-show-all', { count: overs.length })} variant="neutral" onPress={() => setIsExpanded(true)} />
            )}
            {listOverNotes(assessment).map((note) => <Caption key={note}>{note}</Caption>)}
            {overs.length > 0 && !hasTimeline && <Caption>{t('delivery-overs-no-timeline')}</Caption>}
        </Column>
    );
}
