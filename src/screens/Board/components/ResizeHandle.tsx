import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CORNER_RADIUS, TOUCH_TARGET } from '@/components/theme';
import { type Corner, getCornerSides } from '../arrangement/placement';

const TouchArea = styled.View<{ $isLeft: boolean; $isTop: boolean }>`
    position: absolute;
    ${({ $isLeft }) => ($isLeft ? 'left' : 'right')}: 0px;
    ${({ $isTop }) => ($isTop ? 'top' : 'bottom')}: 0px;
    align-items: ${({ $isLeft }) => ($isLeft ? 'flex-start' : 'flex-end')};
    justify-content: ${({ $isTop }) => ($isTop ? 'flex-start' : 'flex-end')};
    width: ${TOUCH_TARGET}px;
    height: ${TOUCH_TARGET}px;
`;

/** Drawn for the top left corner, and mirrored for the others. */
const Bracket = styled.View`
    width: 18px;
    height: 18px;
    border-top-width: 3px;
    border-left-width: 3px;
    border-top-left-radius: ${CORNER_RADIUS}px;
    border-color: ${({ theme }) => theme.colours.accent};
`;

export default function ResizeHandle({ corner }: { corner: Corner }): ReactElement {
    const { isLeft, isTop } = getCornerSides(corner);
    const transform = [{ scaleX: isLeft ? 1 : -1 }, { scaleY: isTop ? 1 : -1 }];
    return (
        <TouchArea $isLeft={isLeft} $isTop={isTop} collapsable={false} testID={`resize-handle-${corner}`}>
            <Bracket style={{ transform }} />
        </TouchArea>
    );
}
