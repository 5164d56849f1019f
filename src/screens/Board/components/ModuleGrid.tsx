import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { applyOpacity, CORNER_RADIUS } from '@/components/theme';
import { useAppSelector } from '@/store';
import type { BoardState } from '@/store/board';
import { countRows } from '@/store/board/grid';
import type { BoardModule } from '@/store/board/types';
import { getCellSize, getContentHeight, getFrame, type Size } from '../arrangement/frames';
import { applyDrag } from '../arrangement/placement';
import { needsReflow, reflowModules } from '../arrangement/reflow';
import GridLines from './GridLines';
import ModuleTile, { type TileMode } from './ModuleTile';
import { getMinimumSize } from './moduleTypes';
import useBoardDrag from './useBoardDrag';
import useRevealModules from './useRevealModules';
import useVisibleFrames from './useVisibleFrames';

interface ModuleGridProps {
    viewport: Size;
    onTapModule(module: BoardModule): void;
    onRemoveModule(module: BoardModule): void;
}

const LandingPreview = styled.View`
    position: absolute;
    z-index: 2;
    border-radius: ${CORNER_RADIUS}px;
    border-width: 2px;
    border-color: ${({ theme }) => theme.colours.accent};
    background-color: ${({ theme }) => applyOpacity(theme.colours.accent, 0.14)};
    pointer-events: none;
`;

function getTileMode({ isEditing, isLocked }: BoardState, isSmallWindow: boolean): TileMode {
    if (isEditing) {
        return isSmallWindow ? 'schematic' : 'editing';
    }
    return isLocked ? 'locked' : 'normal';
}

/** The modules on their grid. A small window reflows them, except in edit mode, which always shows the arrangement that is saved. */
export default function ModuleGrid({ viewport, onTapModule, onRemoveModule }: ModuleGridProps): ReactElement {
    const board = useAppSelector((state) => state.board);
    const isSmallWindow = needsReflow(useWindowDimensions());
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const cell = useMemo(() => getCellSize(viewport), [viewport]);
    const { drag, controller } = useBoardDrag(scrollRef, cell);

    const modules = drag ? applyDrag(board.modules, drag, getMinimumSize) : board.modules;
    const savedFrames = board.modules.map((module) => getFrame(module, cell));
    const frames = isSmallWindow && !board.isEditing ? reflowModules(modules, viewport) : modules.map((module) => getFrame(module, cell));
    const draggedIndex = modules.findIndex(({ id }) => id === drag?.moduleId);
    const isScrollable = getContentHeight(savedFrames) > viewport.height;
    // The content does not shrink during a drag, because that would scroll it under the pointer.
    const height = Math.max(viewport.height, getContentHeight(drag ? [...frames, ...savedFrames] : frames));

    const { isFrameVisible, handleScroll } = useVisibleFrames(viewport.height, height);
    useRevealModules(scrollRef, frames);

    return (
        <Animated.ScrollView ref={scrollRef} alwaysBounceVertical={false} scrollEventThrottle={16} onScroll={handleScroll} testID="board">
            <View style={{ height }}>
                {board.isEditing && <GridLines cell={cell} rowCount={countRows(modules)} />}
                {draggedIndex >= 0 && <LandingPreview style={frames[draggedIndex]} testID="landing-preview" />}
                {modules.map((module, index) => (
                    <ModuleTile
                        key={module.id}
                        module={module}
                        mode={getTileMode(board, isSmallWindow)}
                        {...frames[index]}
                        dragOrigin={index === draggedIndex ? savedFrames[index] : undefined}
                        controller={controller}
                        isVisible={isFrameVisible(frames[index])}
                        isBoardScrollable={isScrollable}
                        onTap={onTapModule}
                        onRemove={onRemoveModule}
                    />
                ))}
            </View>
        </Animated.ScrollView>
    );
}
