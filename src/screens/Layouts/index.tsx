import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import LayoutsIcon from '@/assets/icons/layouts.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import TextField from '@/components/TextField';
import { Heading, Title } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectHasUnsavedEdits } from '@/store/layouts/selectors';
import type { Layout } from '@/store/layouts/types';
import useIsCompact from '@/utility/useIsCompact';
import LayoutCard from './components/LayoutCard';
import LayoutSheet, { type SheetStep } from './components/LayoutSheet';
import { createSections, type LayoutSection } from './sections';
import useRecall from './useRecall';

const MAX_CONTENT_WIDTH = 1116;
const MIN_CARD_WIDTH = 230;
const CARD_GAP = 16;
const MIN_COUNT_FOR_SEARCH = 20;

const TitleRow = styled(Row)`
    justify-content: space-between;
`;

const SectionHeading = styled(Heading)`
    margin-top: 24px;
`;

const CardRow = styled(Row)`
    align-items: stretch;
    margin-top: ${CARD_GAP}px;
`;

export default function Layouts(): ReactElement {
    const layouts = useAppSelector((state) => state.layouts);
    const hasUnsavedEdits = useAppSelector(selectHasUnsavedEdits);
    const recall = useRecall();
    const [step, setStep] = useState<SheetStep | null>(null);
    const [query, setQuery] = useState('');

    const insets = useSafeAreaInsets();
    const screenWidth = useWindowDimensions().width - insets.left - insets.right;
    const padding = useIsCompact() ? { horizontal: 16, vertical: 20 } : { horizontal: 32, vertical: 28 };
    const contentWidth = Math.min(MAX_CONTENT_WIDTH, screenWidth - 2 * padding.horizontal);
    const columnCount = Math.max(1, Math.floor((contentWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)));
    const cardWidth = Math.floor((contentWidth + CARD_GAP) / columnCount - CARD_GAP);
    const sections = useMemo(() => createSections(layouts, query, columnCount), [layouts, query, columnCount]);

    const renderCard = (layout: Layout): ReactElement => (
        <LayoutCard
            key={layout.id}
            layout={layout}
            width={cardWidth}
            isHorizontal={columnCount === 1}
            onRecall={() => (hasUnsavedEdits ? setStep({ kind: 'confirmRecall', layout }) : recall(layout))}
            onShowActions={() => setStep({ kind: 'actions', layout })}
        />
    );

    const header = (
        <Column $gap={16}>
            <TitleRow $wrap>
                <Title>{t('tab-layouts')}</Title>
                <Button title={t('layouts-save-as')} icon={PlusIcon} onPress={() => setStep({ kind: 'saveAs' })} />
            </TitleRow>
            {(layouts.length >= MIN_COUNT_FOR_SEARCH || query !== '') && (
                <TextField label={t('layouts-search')} returnKeyType="search" clearButtonMode="always" value={query} onChangeText={setQuery} />
            )}
        </Column>
    );

    return (
        <>
            <SectionList<Layout[], LayoutSection>
                sections={sections}
                keyExtractor={([firstLayout]) => firstLayout.id}
                renderItem={({ item: row }) => <CardRow $gap={CARD_GAP}>{row.map(renderCard)}</CardRow>}
                renderSectionHeader={({ section }) => <SectionHeading>{t(`layouts-section-${section.key}`)}</SectionHeading>}
                ListHeaderComponent={header}
                ListEmptyComponent={<EmptyState icon={LayoutsIcon} title={t(layouts.length > 0 ? 'layouts-no-match' : 'layouts-empty')} />}
                contentContainerStyle={{ paddingHorizontal: (screenWidth - contentWidth) / 2, paddingVertical: padding.vertical }}
                stickySectionHeadersEnabled={false}
                windowSize={7}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
            />
            {step && <LayoutSheet step={step} onChangeStep={setStep} />}
        </>
    );
}
