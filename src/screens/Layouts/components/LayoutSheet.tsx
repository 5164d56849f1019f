import type { ReactElement } from 'react';
import Sheet from '@/components/Sheet';
import { useShowToast } from '@/components/Toast';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { renameLayout, saveBoardAs } from '@/store/layouts/actions';
import type { Layout } from '@/store/layouts/types';
import useRecall from '../useRecall';
import LayoutActions from './LayoutActions';
import NameForm from './NameForm';
import UnsavedEditsChoices from './UnsavedEditsChoices';

export type SheetStep = { kind: 'saveAs' } | { kind: 'actions' | 'rename' | 'confirmRecall' | 'saveBeforeRecall'; layout: Layout };

interface LayoutSheetProps {
    step: SheetStep;
    /** Null closes the sheet. */
    onChangeStep(step: SheetStep | null): void;
}

/** Every step shares one Sheet, because iOS cannot present a modal while it dismisses another. */
export default function LayoutSheet({ step, onChangeStep }: LayoutSheetProps): ReactElement {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const recall = useRecall();

    const closeSheet = (): void => onChangeStep(null);
    const handleRecall = (layout: Layout): void => {
        closeSheet();
        recall(layout);
    };
    const handleSaveAs = (name: string): void => {
        dispatch(saveBoardAs(name));
        if (step.kind === 'saveBeforeRecall') {
            handleRecall(step.layout);
            return;
        }
        showToast({ message: t('layouts-saved', { name }) });
        closeSheet();
    };
    const handleRename = (layout: Layout, name: string): void => {
        if (name !== layout.name) {
            dispatch(renameLayout(layout, name));
        }
        closeSheet();
    };

    return (
        <Sheet title={step.kind === 'actions' ? step.layout.name : t(`layouts-step-${step.kind}`)} maxWidth={440} onClose={closeSheet}>
            {(step.kind === 'saveAs' || step.kind === 'saveBeforeRecall') && <NameForm onSubmit={handleSaveAs} onCancel={closeSheet} />}
            {step.kind === 'actions' && (
                <LayoutActions layout={step.layout} onRename={() => onChangeStep({ ...step, kind: 'rename' })} onDone={closeSheet} />
            )}
            {step.kind === 'rename' && (
                <NameForm layout={step.layout} onSubmit={(name) => handleRename(step.layout, name)} onCancel={closeSheet} />
            )}
            {step.kind === 'confirmRecall' && (
                <UnsavedEditsChoices
                    recalledName={step.layout.name}
                    onSaveAs={() => onChangeStep({ ...step, kind: 'saveBeforeRecall' })}
                    onRecall={() => handleRecall(step.layout)}
                />
            )}
        </Sheet>
    );
}
