import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import PauseIcon from '@/assets/icons/pause.svg';
import PlayIcon from '@/assets/icons/play.svg';
import ResetIcon from '@/assets/icons/reset.svg';
import Button from '@/components/Button';
import { useShowToast } from '@/components/Toast';
import { t } from '@/localisation';
import useMeasurement from '@/store/loudness/useMeasurement';
import { CONTROL_GAP } from '../layout';

const Container = styled.View`
    flex: 1;
    flex-direction: row;
    gap: ${CONTROL_GAP}px;
`;

const SquareButton = styled(Button).attrs({ isIconOnly: true })`
    flex: 1;
`;

function MeasurementButtons(): ReactElement {
    const showToast = useShowToast();
    const { measurement: { isPaused }, control } = useMeasurement();

    const handleReset = (): void => {
        const undoReset = control.reset();
        showToast({ message: t('loudness-reset-done'), onUndo: undoReset });
    };

    return (
        <Container>
            <SquareButton
                title={t(isPaused ? 'loudness-continue' : 'loudness-pause')}
                icon={isPaused ? PlayIcon : PauseIcon}
                variant={isPaused ? 'filled' : 'neutral'}
                onPress={() => control.setPaused(!isPaused)}
            />
            <SquareButton title={t('loudness-reset')} icon={ResetIcon} variant="neutral" onPress={handleReset} />
        </Container>
    );
}

export default memo(MeasurementButtons);
