import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '@/components/Layout';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import { isComplete } from '@/metering/delivery/verdict';
import useRoleNames from '@/screens/modals/DeliveryCheck/useRoleNames';
import useMeasurement from '@/store/loudness/useMeasurement';
import MeterCaption from '../../shared/loudness/MeterCaption';
import type { Marks } from '../../shared/useMarks';
import type { PanelStatus } from '../painter';
import { describeBasis, describeRecording } from '../statusText';
import { isTextFitting } from '../textFit';

interface NotesProps {
    status: PanelStatus;
    marks: Marks;
    width: number;
    zoom: number;
}

const TIME_WIDTH_EM = 4.8;
const MIN_WIDTH_FOR_TIME = 260;

const Container = styled.View`
    flex: 1;
    justify-content: center;
`;

/** Says what the figures cover, and what the verdict is based on. */
export default function Notes({ status, marks, width, zoom }: NotesProps): ReactElement {
    const { colours } = useTheme();
    const { measurement } = useMeasurement();
    const basis = describeBasis(status, useRoleNames());
    const fontSize = Math.round(12 * zoom);
    const timeWidth = width >= MIN_WIDTH_FOR_TIME ? fontSize * TIME_WIDTH_EM : 0;
    const longText = describeRecording(status, measurement, '');
    const isNormal = status.reading.recordState === 'recording' && isComplete(status.verdict.basis.figures);

    return (
        <Container testID="loudness-notes">
            <Row $gap={0}>
                <Fill>
                    <MeterCaption $fontSize={fontSize} $colour={isNormal ? 'textSecondary' : 'warning'}>
                        {isTextFitting(longText, fontSize, width - timeWidth) ? longText : describeRecording(status, measurement, '-short')}
                    </MeterCaption>
                </Fill>
                {timeWidth > 0 && (
                    <LiveText
                        text={marks.get('measured-time')}
                        label={t('loudness-measured-time')}
                        fontSize={fontSize}
                        width={timeWidth}
                        align="right"
                        colours={[colours.textSecondary]}
                        testID="measured-time"
                    />
                )}
            </Row>
            {basis ? <MeterCaption $fontSize={fontSize} $colour="text">{basis}</MeterCaption> : null}
        </Container>
    );
}
