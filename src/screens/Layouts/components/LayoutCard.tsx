import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import MoreIcon from '@/assets/icons/more.svg';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { CORNER_RADIUS } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import { getStandard } from '@/metering/delivery/standards';
import BoardThumbnail from '@/screens/Board/components/BoardThumbnail';
import { useAppSelector } from '@/store';
import { isKnownStandard } from '@/store/board/isKnownStandard';
import { findFactoryLayout } from '@/store/layouts/factoryLayouts';
import { selectHasUnsavedEdits } from '@/store/layouts/selectors';
import type { Layout } from '@/store/layouts/types';

interface LayoutCardProps {
    layout: Layout;
    width: number;
    /** Puts a small thumbnail beside the text, for a list of one column. */
    isHorizontal: boolean;
    onRecall(): void;
    onShowActions(): void;
}

const CARD_PADDING = 8;
const BORDER_WIDTH = 1;
const SMALL_THUMBNAIL_WIDTH = 132;

const Card = styled(Column)<{ $isActive: boolean }>`
    padding: ${CARD_PADDING}px;
    border-radius: ${CORNER_RADIUS}px;
    border-width: ${BORDER_WIDTH}px;
    border-color: ${({ theme, $isActive }) => ($isActive ? theme.colours.accent : theme.colours.surface)};
    background-color: ${({ theme }) => theme.colours.surface};
`;

const Summary = styled(Column)<{ $isHorizontal: boolean }>`
    flex-grow: 1;
    flex-direction: ${({ $isHorizontal }) => ($isHorizontal ? 'row' : 'column')};
`;

const Details = styled(Column)`
    flex-shrink: 1;
    padding: 0px 4px;
`;

const Footer = styled(Row)`
    padding: 0px 3px 3px 4px;
`;

const Marks = styled(Row)`
    flex: 1;
`;

export default function LayoutCard({ layout, width, isHorizontal, onRecall, onShowActions }: LayoutCardProps): ReactElement {
    const { name, modules, standardId, userModified } = layout;
    const isActive = useAppSelector((state) => state.board.activeLayoutId === layout.id);
    const hasUnsavedEdits = useAppSelector(selectHasUnsavedEdits);
    const factoryDescription = userModified ? undefined : findFactoryLayout(layout.factoryKey)?.description;
    const thumbnailWidth = isHorizontal ? SMALL_THUMBNAIL_WIDTH : width - 2 * (CARD_PADDING + BORDER_WIDTH);

    return (
        <Card $isActive={isActive} style={{ width }} role="group" aria-label={name} testID="layout-card">
            <Summary $isHorizontal={isHorizontal}>
                <Touchable accessible={false} role="none" tabIndex={-1} onPress={onRecall}>
                    <BoardThumbnail modules={modules} width={thumbnailWidth} />
                </Touchable>
                <Details $gap={2}>
                    <Label numberOfLines={2}>{name}</Label>
                    <Caption>{factoryDescription ?? t('layouts-module-count', { count: modules.length })}</Caption>
                    <Caption>{isKnownStandard(standardId) ? getStandard(standardId).name : t('layouts-unknown-standard')}</Caption>
                    {isActive && <Caption $colour="accent">{t(hasUnsavedEdits ? 'layouts-active-edited' : 'layouts-active')}</Caption>}
                </Details>
            </Summary>
            <Footer $gap={4}>
                <Marks>
                    {layout.origin === 'factory' && (
                        <Badge title={t(userModified ? 'layouts-modified' : 'layouts-factory')} colour={userModified ? 'warning' : undefined} />
                    )}
                </Marks>
                <Button title={t('layouts-actions', { name })} icon={MoreIcon} isIconOnly variant="plain" onPress={onShowActions} />
                <Button title={t('layouts-recall')} aria-label={t('layouts-recall-named', { name })} onPress={onRecall} />
            </Footer>
        </Card>
    );
}
