import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import MoveIcon from '@/assets/icons/move.svg';
import SettingsIcon from '@/assets/icons/settings.svg';
import TrashIcon from '@/assets/icons/trash.svg';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import { applyOpacity, CORNER_RADIUS, TOUCH_TARGET } from '@/components/theme';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import type { BoardModule } from '@/store/board/types';
import type { Size } from '../arrangement/frames';
import { CORNERS } from '../arrangement/placement';
import DragArea from './DragArea';
import { getDefinition, getModuleTitle } from './moduleTypes';
import ResizeHandle from './ResizeHandle';
import TapArea from './TapArea';
import type { DragController } from './useBoardDrag';

interface EditOverlayProps {
    module: BoardModule;
    /** Decides which controls fit. It must stay constant during a resize, or the dragged handle could unmount. */
    size: Size;
    controller: DragController;
    /** Shows the type's pictogram, because the module is too small to be drawn. */
    isSchematic: boolean;
    isBoardScrollable: boolean;
    onOpenSettings(): void;
    onRemove(): void;
}

/** Three touch targets: below it, the buttons or the four corner handles would collide. */
const MIN_CONTROLS_SPAN = 3 * TOUCH_TARGET;
const MIN_TITLE_WIDTH = 68;
const SMALL_PICTOGRAM = { width: 45, height: 30 };
const LARGE_PICTOGRAM = { width: 84, height: 56 };

const Overlay = styled.View`
    align-items: center;
    justify-content: center;
`;

const Body = styled.View<{ $isOpaque: boolean }>`
    border-radius: ${CORNER_RADIUS}px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.divider};
    background-color: ${({ theme, $isOpaque }) => applyOpacity(theme.colours.surface, $isOpaque ? 1 : 0.35)};
`;

const ControlBar = styled(Row)`
    border-radius: ${TOUCH_TARGET / 2}px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.gridStrong};
    background-color: ${({ theme }) => theme.colours.control};
`;

const MoveHandle = styled.View`
    align-items: center;
    justify-content: center;
    min-width: ${TOUCH_TARGET}px;
    min-height: ${TOUCH_TARGET}px;
`;

const SchematicTitle = styled(Caption)`
    font-size: 11px;
    line-height: 14px;
    text-align: center;
    pointer-events: none;
`;

/** Covers a module in edit mode, with the handles that move and resize it. */
export default function EditOverlay(props: EditOverlayProps): ReactElement {
    const { module, size: { width, height }, controller, isSchematic, isBoardScrollable, onOpenSettings, onRemove } = props;
    const { palette } = useTheme();
    const { pictogram: Pictogram } = getDefinition(module.type);
    const name = getModuleTitle(module);
    const hasRoomForControls = width >= MIN_CONTROLS_SPAN && height >= MIN_CONTROLS_SPAN;
    const dragProps = { moduleId: module.id, controller };

    const moveHandle = (
        <DragArea handle="body" {...dragProps}>
            <MoveHandle collapsable={false} aria-hidden testID="move-handle">
                {isSchematic
                    ? <Pictogram {...(hasRoomForControls ? LARGE_PICTOGRAM : SMALL_PICTOGRAM)} color={palette[module.settings.colourIdx]} />
                    : <Icon source={MoveIcon} colour="text" />}
                <TapArea onTap={onOpenSettings} />
            </MoveHandle>
        </DragArea>
    );

    return (
        <Overlay style={StyleSheet.absoluteFill}>
            <DragArea handle="body" requiresHold={isBoardScrollable} {...dragProps}>
                <Body $isOpaque={isSchematic} style={StyleSheet.absoluteFill}><TapArea onTap={onOpenSettings} /></Body>
            </DragArea>
            {isSchematic ? moveHandle : (
                <ControlBar $gap={0}>
                    {hasRoomForControls && (
                        <Button title={t('board-open-settings', { name })} icon={SettingsIcon} isIconOnly variant="plain" onPress={onOpenSettings} />
                    )}
                    {moveHandle}
                    {hasRoomForControls && (
                        <Button title={t('board-remove', { name })} icon={TrashIcon} isIconOnly variant="plain" onPress={onRemove} />
                    )}
                </ControlBar>
            )}
            {isSchematic && width >= MIN_TITLE_WIDTH && <SchematicTitle numberOfLines={2} allowFontScaling={false}>{name}</SchematicTitle>}
            {CORNERS.filter((corner) => hasRoomForControls || corner === 'bottomRight').map((corner) => (
                <DragArea key={corner} handle={corner} {...dragProps}><ResizeHandle corner={corner} /></DragArea>
            ))}
        </Overlay>
    );
}
