import { memo, type ReactElement } from 'react';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import { CORNER_RADIUS, FONTS, greyThemes } from '@/components/theme';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { DEMO_SOURCE_ID } from '@/store/board/defaults';
import type { Module, ModuleSettings } from '@/store/board/types';
import { selectIsFrozen } from '@/store/connection/selectors';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { getSourceName } from '@/utility/connectionText';
import { useEngine } from '@/utility/services';
import ModuleContent from './ModuleContent';
import ModuleErrorBoundary from './ModuleErrorBoundary';
import { MODULE_DEFINITIONS } from './registry';
import { resolveInput } from './resolveInput';
import { getDetail } from './shared/detail';
import ModuleMessage from './shared/ModuleMessage';
import type { Detail } from './types';

interface ModuleHostProps {
    module: Module;
    width: number;
    height: number;
}

const FRAMES: Record<Detail, { padding: number; titleHeight: number }> = {
    full: { padding: 10, titleHeight: 24 },
    reduced: { padding: 6, titleHeight: 22 },
    minimal: { padding: 0, titleHeight: 0 },
};

const Frame = styled.View<{ $detail: Detail }>`
    padding: ${({ $detail }) => FRAMES[$detail].padding}px;
    border-radius: ${({ $detail }) => ($detail === 'minimal' ? 0 : CORNER_RADIUS)}px;
    background-color: ${({ theme, $detail }) => ($detail === 'minimal' ? theme.colours.background : theme.colours.surface)};
    overflow: hidden;
`;

const TitleBar = styled(Row)<{ $detail: Detail }>`
    height: ${({ $detail }) => FRAMES[$detail].titleHeight}px;
    padding-bottom: ${({ $detail }) => FRAMES[$detail].titleHeight - 18}px;
`;

const ColourTag = styled.View<{ $colourIdx: number }>`
    width: 3px;
    height: 12px;
    border-radius: 2px;
    background-color: ${({ theme, $colourIdx }) => theme.palette[$colourIdx]};
`;

const SourceName = styled(Caption).attrs({ numberOfLines: 1, allowFontScaling: false })`
    flex: 1;
    min-width: 25%;
    text-align: right;
`;

const ModuleTitle = styled(Caption).attrs({ numberOfLines: 1, allowFontScaling: false })`
    flex-shrink: 1;
    font-family: ${FONTS.medium};
`;

function describeAbsentInput({ sourceId, sourceLabel }: ModuleSettings): string {
    return sourceId === DEMO_SOURCE_ID ? t('module-demo-stopped') : t('module-source-absent', { label: sourceLabel || t('unnamed-stem') });
}

/** A module in its frame: title, input, auto scale, the grey freeze and the states with nothing to draw. */
function ModuleHost({ module: { type, settings }, width, height }: ModuleHostProps): ReactElement {
    const theme = useTheme();
    const engine = useEngine();
    const session = useAppSelector((state) => state.connection.session);
    const isDemo = useAppSelector((state) => state.connection.isDemo);
    const isFrozen = useAppSelector(selectIsFrozen);
    const sources = useAppSelector(selectDisplayedSources);

    const { name, pictogram: Pictogram, showsAllSources, View } = MODULE_DEFINITIONS[type];
    const title = settings.label || t(name);
    const source = resolveInput(settings, sources, isDemo);
    const detail = getDetail(width, settings.autoScale);
    const { padding, titleHeight } = FRAMES[detail];
    const size = { width: Math.floor(width - 2 * padding), height: Math.floor(height - 2 * padding - titleHeight) };

    return (
        <ThemeProvider theme={isFrozen ? greyThemes[theme.isDark ? 'dark' : 'light'] : theme}>
            <Frame $detail={detail} style={{ width, height }} role="group" aria-label={title} testID={`module-${type}`}>
                {detail !== 'minimal' && (
                    <TitleBar $gap={6} $detail={detail}>
                        <ColourTag $colourIdx={settings.colourIdx} />
                        <ModuleTitle $colour="text">{title}</ModuleTitle>
                        {source && !showsAllSources?.(settings) && <SourceName>{getSourceName(source)}</SourceName>}
                    </TitleBar>
                )}
                <Fill>
                    {engine && session && source ? (
                        <ModuleErrorBoundary key={`${type} ${session.senderId}`}>
                            <ModuleContent {...{ engine, View, session, source, sources, settings, detail }} {...size} />
                        </ModuleErrorBoundary>
                    ) : (
                        <ModuleMessage message={session ? describeAbsentInput(settings) : t('module-no-audio')}>
                            <Pictogram aria-hidden width={60} height={40} color={theme.colours.gridStrong} />
                        </ModuleMessage>
                    )}
                </Fill>
            </Frame>
        </ThemeProvider>
    );
}

export default memo(ModuleHost);
