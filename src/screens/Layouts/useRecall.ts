import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '@/components/Toast';
import { t } from '@/localisation';
import { getStandard } from '@/metering/delivery/standards';
import { useAppDispatch } from '@/store';
import { replaceBoard } from '@/store/board';
import { isKnownStandard } from '@/store/board/isKnownStandard';
import { recallLayout } from '@/store/layouts/actions';
import type { Layout } from '@/store/layouts/types';

function describeRecall({ name, standardId }: Layout, previousStandardId: string): string {
    if (!isKnownStandard(standardId)) {
        return t('layouts-recalled-unknown-standard', { name, standard: getStandard(previousStandardId).name });
    }
    if (standardId !== previousStandardId) {
        return t('layouts-recalled-standard', { name, standard: getStandard(standardId).name });
    }
    return t('layouts-recalled', { name });
}

/** Returns the function that recalls a layout, shows the board and offers undo. */
export default function useRecall(): (layout: Layout) => void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const showToast = useShowToast();

    return (layout) => {
        const previousBoard = dispatch(recallLayout(layout));
        navigation.navigate('Board');
        showToast({ message: describeRecall(layout, previousBoard.standardId), onUndo: () => dispatch(replaceBoard(previousBoard)) });
    };
}
