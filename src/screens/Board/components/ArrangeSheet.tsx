import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import Sheet from '@/components/Sheet';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { editModules } from '@/store/board';
import { COLUMN_COUNT, countRows, SCREEN_ROW_COUNT } from '@/store/board/grid';
import type { GridRect } from '@/store/board/types';
import { placeModule } from '../arrangement/placement';
import BoardThumbnail from './BoardThumbnail';
import CellStepper from './CellStepper';
import { getMinimumSize, getModuleTitle } from './moduleTypes';

const THUMBNAIL_WIDTH = 280;

const Editor = styled(Row)`
    justify-content: center;
`;

const Steppers = styled(Column)`
    flex-grow: 1;
    flex-basis: 220px;
`;

/** Moves and resizes modules with buttons: the alternative to dragging. */
export default function ArrangeSheet({ onClose }: { onClose(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const modules = useAppSelector((state) => state.board.modules);
    // Every step starts from the board as it was at selection, so neighbours return once the module has passed them.
    const [selection, setSelection] = useState({ index: 0, initialModules: modules });
    const module = modules[selection.index];
    const minimum = getMinimumSize(module.type);

    const changeRect = (changes: Partial<GridRect>): void => {
        dispatch(editModules(placeModule(selection.initialModules, { ...module, ...changes }, getMinimumSize)));
    };

    return (
        <Sheet title={t('board-arrange')} onClose={onClose}>
            <OptionGroup
                label={t('board-arrange-module')}
                options={modules.map((option, index) => ({ value: index, title: getModuleTitle(option) }))}
                value={selection.index}
                onChange={(index) => setSelection({ index, initialModules: modules })}
            />
            <Editor $gap={24} $wrap>
                <BoardThumbnail modules={modules} width={THUMBNAIL_WIDTH} selectedId={module.id} />
                <Steppers>
                    <CellStepper
                        dimension="column"
                        value={module.x + 1}
                        minimum={1}
                        maximum={COLUMN_COUNT - module.w + 1}
                        onChange={(column) => changeRect({ x: column - 1 })}
                    />
                    <CellStepper
                        dimension="row"
                        value={module.y + 1}
                        minimum={1}
                        maximum={countRows(selection.initialModules) + 1}
                        onChange={(row) => changeRect({ y: row - 1 })}
                    />
                    <CellStepper
                        dimension="width"
                        value={module.w}
                        minimum={minimum.w}
                        maximum={COLUMN_COUNT - module.x}
                        onChange={(w) => changeRect({ w })}
                    />
                    <CellStepper
                        dimension="height"
                        value={module.h}
                        minimum={minimum.h}
                        maximum={SCREEN_ROW_COUNT}
                        onChange={(h) => changeRect({ h })}
                    />
                </Steppers>
            </Editor>
        </Sheet>
    );
}
