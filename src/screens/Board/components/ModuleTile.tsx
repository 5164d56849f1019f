import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import Touchable from '@/components/Touchable';
import { t } from '@/localisation';
import type { BoardModule } from '@/store/board/types';
import type { Frame } from '../arrangement/frames';
import { ModuleVisibilityContext } from '../modules/shared/useMarks';
import EditOverlay from './EditOverlay';
import { getModuleTitle } from './moduleTypes';
import ModuleView from './ModuleView';
import TapArea from './TapArea';
import type { DragController } from './useBoardDrag';

/** `schematic` is edit mode in a window too small to draw the modules on the grid. */
export type TileMode = 'normal' | 'locked' | 'editing' | 'schematic';

interface ModuleTileProps extends Frame {
    module: BoardModule;
    mode: TileMode;
    /** The frame that the module had when its current move or resize began. */
    dragOrigin?: Frame;
    controller: DragController;
    isVisible: boolean;
    isBoardScrollable: boolean;
    onTap(module: BoardModule): void;
    onRemove(module: BoardModule): void;
}

const SETTLE_DURATION_MS = 160;
const DRAGGED_OPACITY = 0.85;

/** The title bar as a button, which is how a screen reader or a keyboard opens the settings. */
const TitleButton = styled(Touchable)`
    height: 28px;
`;

const styles = StyleSheet.create({
    tile: { position: 'absolute', left: 0, top: 0 },
    dragged: { zIndex: 1, opacity: DRAGGED_OPACITY },
});

/** Positions a module on the board and handles the touches on it. */
function ModuleTile(props: ModuleTileProps): ReactElement {
    const { module, mode, left, top, width, height, dragOrigin, controller, isVisible, isBoardScrollable, onTap, onRemove } = props;
    const { pointer, offset } = controller;
    const isEditing = mode === 'editing' || mode === 'schematic';
    const handleTap = (): void => onTap(module);

    const positionStyle = useAnimatedStyle(() => {
        if (dragOrigin && pointer.get()?.handle === 'body') {
            return { transform: [{ translateX: dragOrigin.left + offset.get().x }, { translateY: dragOrigin.top + offset.get().y }] };
        }
        const settle = (value: number): number => (isEditing ? withTiming(value, { duration: SETTLE_DURATION_MS }) : value);
        return { transform: [{ translateX: settle(left) }, { translateY: settle(top) }] };
    });

    return (
        <Animated.View style={[styles.tile, { width, height }, dragOrigin && styles.dragged, positionStyle]} testID={`tile-${module.type}`}>
            <TapArea onTap={handleTap}>
                <ModuleVisibilityContext value={isVisible}>
                    {mode !== 'schematic' && <ModuleView module={module} width={width} height={height} />}
                </ModuleVisibilityContext>
            </TapArea>
            {mode === 'normal' && <TitleButton aria-label={t('board-open-settings', { name: getModuleTitle(module) })} onPress={handleTap} />}
            {mode === 'locked' && <TapArea onTap={handleTap} />}
            {isEditing && (
                <EditOverlay
                    module={module}
                    size={dragOrigin ?? { width, height }}
                    controller={controller}
                    isBoardScrollable={isBoardScrollable}
                    isSchematic={mode === 'schematic'}
                    onOpenSettings={handleTap}
                    onRemove={() => onRemove(module)}
                />
            )}
        </Animated.View>
    );
}

export default memo(ModuleTile);
