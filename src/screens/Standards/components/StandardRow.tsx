import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Fill, Row } from '@/components/Layout';
import { applyOpacity } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Figure, Label } from '@/components/Typography';
import { t } from '@/localisation';
import type { Standard } from '@/metering/delivery/standards';
import type { VerdictText } from '@/screens/modals/DeliveryCheck/verdictText';
import { useAppDispatch, useAppSelector } from '@/store';
import { setStandard } from '@/store/board';
import { COLUMNS, describeColumns, describeExtraRules, describeSource } from '../standardText';
import { FigureCell, RADIO_SIZE, ROW_PADDING, VerdictCell } from './cells';
import MixVerdict from './MixVerdict';

interface StandardRowProps {
    standard: Standard;
    /** Null while there is no audio. */
    verdict: VerdictText | null;
    /** A table row, as opposed to the stacked layout for narrow windows. */
    hasColumns: boolean;
}

const Container = styled(Touchable)<{ $isActive: boolean }>`
    flex-direction: row;
    align-items: flex-start;
    gap: ${ROW_PADDING}px;
    padding: ${ROW_PADDING}px;
    background-color: ${({ theme, $isActive }) => applyOpacity(theme.colours.accent, $isActive ? 0.07 : 0)};
`;

const Radio = styled.View<{ $isActive: boolean }>`
    width: ${RADIO_SIZE}px;
    height: ${RADIO_SIZE}px;
    border-radius: ${RADIO_SIZE / 2}px;
    border-width: ${({ $isActive }) => ($isActive ? 5.5 : 1.5)}px;
    border-color: ${({ theme, $isActive }) => ($isActive ? theme.colours.accent : theme.colours.textSecondary)};
`;

const Content = styled(Column)`
    flex: 1;
`;

const StackedFigure = styled.View`
    min-width: 24%;
    padding-right: 8px;
`;

function StandardRow({ standard, verdict, hasColumns }: StandardRowProps): ReactElement {
    const dispatch = useAppDispatch();
    const isActive = useAppSelector((state) => state.board.standardId === standard.id);
    const values = describeColumns(standard);
    const extraRules = describeExtraRules(standard);

    const name = <Label $colour={isActive ? 'accent' : 'text'}>{standard.name}</Label>;
    const notes = (
        <Column $gap={0}>
            {extraRules ? <Caption>{extraRules}</Caption> : null}
            <Caption>{t('standards-source', { source: describeSource(standard) })}</Caption>
        </Column>
    );

    return (
        <Container
            role="radio"
            aria-checked={isActive}
            testID={`standard-${standard.id}`}
            $isActive={isActive}
            onPress={() => dispatch(setStandard(standard.id))}
        >
            <Radio $isActive={isActive} />
            {hasColumns ? (
                <>
                    <Content $gap={4}>
                        <Row>
                            <Fill>{name}</Fill>
                            {COLUMNS.map((column) => <FigureCell key={column}><Figure>{values[column]}</Figure></FigureCell>)}
                        </Row>
                        {notes}
                    </Content>
                    <VerdictCell>{verdict ? <MixVerdict {...verdict} /> : <Caption>{t('standards-no-audio')}</Caption>}</VerdictCell>
                </>
            ) : (
                <Content $gap={10}>
                    {name}
                    <Row $gap={0} $wrap>
                        {COLUMNS.map((column) => (
                            <StackedFigure key={column}>
                                <Caption>{t(`standards-${column}`)}</Caption>
                                <Figure>{values[column]}</Figure>
                            </StackedFigure>
                        ))}
                    </Row>
                    {verdict && <MixVerdict {...verdict} />}
                    {notes}
                </Content>
            )}
        </Container>
    );
}

function areRowsEqual(previous: StandardRowProps, next: StandardRowProps): boolean {
    return previous.standard === next.standard && previous.hasColumns === next.hasColumns
        && JSON.stringify(previous.verdict) === JSON.stringify(next.verdict);
}

export default memo(StandardRow, areRowsEqual);
