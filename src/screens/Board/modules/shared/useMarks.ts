import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { useAppSelector } from '@/store';
import { selectIsFrozen } from '@/store/connection/selectors';
import type { MarkValue, ModuleContext, StartPainter } from '../types';

interface Mark {
    shared: SharedValue<MarkValue>;
    /** Kept on this thread, because reading a shared value blocks on the UI thread. */
    latest: MarkValue;
}

/** One shared value for each mark name. A mark that has not been set is the empty string. */
export class Marks {
    private readonly marks = new Map<string, Mark>();

    get(name: string): SharedValue<MarkValue> {
        return this.getMark(name).shared;
    }

    set(name: string, value: MarkValue): void {
        const mark = this.getMark(name);
        if (value !== mark.latest) {
            mark.latest = value;
            mark.shared.set(value);
        }
    }

    clear(): void {
        this.marks.forEach((_mark, name) => this.set(name, ''));
    }

    private getMark(name: string): Mark {
        let mark = this.marks.get(name);
        if (!mark) {
            mark = { shared: makeMutable<MarkValue>(''), latest: '' };
            this.marks.set(name, mark);
        }
        return mark;
    }
}

/** False for a module that is scrolled out of view. */
export const ModuleVisibilityContext = createContext(true);

/** Runs a painter while its module is on screen, restarting it when `context` or `viewState` changes. Marks move with no render. */
export default function useMarks<ViewState>(startPainter: StartPainter<ViewState>, context: ModuleContext, viewState?: ViewState): Marks {
    const [marks] = useState(() => new Marks());
    const isVisible = useContext(ModuleVisibilityContext);
    const isOnScreen = useIsFocused() && isVisible;
    // Frozen meters cost nothing, and would lose their last readings if their analyses ended.
    const isRunning = useAppSelector(selectIsFrozen) || isOnScreen;

    // Marks drawn for another source, scale or size would be wrong under the new labels.
    useEffect(() => () => marks.clear(), [marks, context]);

    useEffect(() => {
        return isRunning ? startPainter(context, (name, value) => marks.set(name, value), viewState) : undefined;
    }, [startPainter, context, viewState, marks, isRunning]);

    return marks;
}
