import { memo, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { applyOpacity } from '@/components/theme';
import { COLUMN_COUNT, countRows, SCREEN_ROW_COUNT } from '@/store/board/grid';
import type { BoardModule } from '@/store/board/types';
import { clamp } from '@/utility/clamp';
import { getFrame } from '../arrangement/frames';
import { getDefinition } from './moduleTypes';

interface BoardThumbnailProps {
    modules: readonly BoardModule[];
    width: number;
    selectedId?: string;
}

const TILE_GAP = 3;
const PICTOGRAM_ASPECT_RATIO = 1.5;
/** The share of a tile's width or height that its pictogram may take. */
const PICTOGRAM_SHARE = 0.84;
const MAX_PICTOGRAM_WIDTH = 66;

const Container = styled.View`
    align-self: center;
    border-radius: 6px;
    background-color: ${({ theme }) => theme.colours.plot};
    pointer-events: none;
`;

const Tile = styled.View<{ $colour: string; $isSelected: boolean }>`
    position: absolute;
    align-items: center;
    justify-content: center;
    border-radius: 4px;
    border-width: ${({ $isSelected }) => ($isSelected ? 2 : 0)}px;
    border-color: ${({ theme }) => theme.colours.accent};
    background-color: ${({ $colour }) => applyOpacity($colour, 0.14)};
`;

/** A board in miniature: each module as its pictogram, in its colour. */
function BoardThumbnail({ modules, width, selectedId }: BoardThumbnailProps): ReactElement {
    const { palette } = useTheme();
    const height = Math.round(width * SCREEN_ROW_COUNT / COLUMN_COUNT);
    const cell = { width: (width - TILE_GAP) / COLUMN_COUNT, height: (height - TILE_GAP) / countRows(modules) };

    return (
        <Container aria-hidden style={{ width, height }}>
            {modules.map((module) => {
                const { pictogram: Pictogram } = getDefinition(module.type);
                const colour = palette[module.settings.colourIdx];
                const frame = getFrame(module, cell, TILE_GAP);
                const fittingWidth = PICTOGRAM_SHARE * Math.min(frame.width, frame.height * PICTOGRAM_ASPECT_RATIO);
                const pictogramWidth = clamp(fittingWidth, 0, MAX_PICTOGRAM_WIDTH);
                return (
                    <Tile key={module.id} $colour={colour} $isSelected={module.id === selectedId} style={frame}>
                        <Pictogram width={pictogramWidth} height={pictogramWidth / PICTOGRAM_ASPECT_RATIO} color={colour} />
                    </Tile>
                );
            })}
        </Container>
    );
}

export default memo(BoardThumbnail);
