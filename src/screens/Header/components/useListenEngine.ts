import { useEffect, useMemo } from 'react';
import { useShowToast } from '@/components/Toast';
import { t } from '@/localisation';
import { ListenEngine } from '@/metering/listen/ListenEngine';
import { useAppDispatch, useAppSelector } from '@/store';
import { updateSettings } from '@/store/settings';
import { combineUnsubscribes } from '@/utility/Emitter';
import { useConnectionManager, useServices } from '@/utility/services';

/** Plays the audio on the meters as the Listen settings say, and switches Listen off when the system takes the output. */
export default function useListenEngine(): void {
    const dispatch = useAppDispatch();
    const showToast = useShowToast();
    const connectionManager = useConnectionManager();
    const { kernels, player } = useServices();
    const { listenOn, listenGainDb, listenSourceId } = useAppSelector((state) => state.settings);
    const engine = useMemo(() => new ListenEngine(kernels, player), [kernels, player]);

    useEffect(() => {
        engine.setOptions({ isOn: listenOn, gainDb: listenGainDb, sourceId: listenSourceId });
    }, [engine, listenOn, listenGainDb, listenSourceId]);

    useEffect(() => {
        const handleInterruption = (): void => {
            engine.stop();
            dispatch(updateSettings({ listenOn: false }));
            showToast({ message: t('listen-interrupted') });
        };
        return combineUnsubscribes([
            connectionManager.onFrame((frame) => engine.processFrame(frame)),
            player.onInterrupted(handleInterruption),
            () => engine.stop(),
        ]);
    }, [engine, connectionManager, player, dispatch, showToast]);
}
