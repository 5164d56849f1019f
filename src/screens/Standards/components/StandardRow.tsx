import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import { applyOpacity } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Figure, Label } from '@/components/Typography';
import { t } from '@/localisation';
import type { Standard } from '@/metering/delivery/standards';
import type { VerdictText } from '@/screens/modals/DeliveryCheck/verdictText';
import { useAppDispatch, useAppSelector } from '@/store';
import { setStandard } from '@/store/board';
import { COLUMNS, describeColumns, describeExtraRules, describeSource } from '../standardText';
import { FigureCell, ROW_PADDING, VerdictCell } from './cells';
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
    gap: 12px;
    padding: ${ROW_PADDING}px;
    background-color: ${({ theme, $isActive }) => applyOpacity(theme.colours.accent, $isActive ? 0.07 : 0)};
`;

const Radio = styled.View<{ $isActive: boolean }>`
    width: 18px;
    height: 18px;
    border-radius: 9px;
    border-width: ${({ $isActive }) => ($isActive ? 5.5 : 1.5)}px;
    border-color: ${({ theme, $isActive }) => ($isActive ? theme.colours.accent : theme.colours.textSecondary)};
`;

const Content = styled(Column)`
    flex: 1;
`;

const StackedFigures = styled(Row)`
    justify-content: space-between;
    max-width: 440px;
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
            <Caption>{describeSource(standard)}</Caption>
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
                    <Content $gap={2}>{name}{notes}</Content>
                    {COLUMNS.map((column) => <FigureCell key={column}><Figure>{values[column]}</Figure></FigureCell>)}
                    <VerdictCell>{verdict ? <MixVerdict {...verdict} /> : <Caption>{t('standards-no-audio')}</Caption>}</VerdictCell>
                </>
            ) : (
                <Content $gap={10}>
                    {name}
                    <StackedFigures $wrap>
                        {COLUMNS.map((column) => (
                            <Column key={column} $gap={0}>
                                <Caption>{t(`standards-${column}`)}</Caption>
                                <Figure>{values[column]}</Figure>
                            </Column>
                        ))}
                    </StackedFigures>
                    {verdict && <MixVerdict {...verdict} />}
                    {notes}
                </Content>
            )}
        </Container>
    );
}

function areRowsEqual(previous: StandardRowProps, next: StandardRowProps): boolean {
    return previous.standard === next.standard && previous.hasColumns === next.hasColumns && shallowEqual(previous.verdict, next.verdict);
}

export default memo(StandardRow, areRowsEqual);
