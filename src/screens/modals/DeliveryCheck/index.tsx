import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import ShareIcon from '@/assets/icons/share.svg';
import Button from '@/components/Button';
import ErrorMessage from '@/components/ErrorMessage';
import { Fill } from '@/components/Layout';
import Sheet from '@/components/Sheet';
import { t } from '@/localisation';
import { assessDelivery } from '@/metering/delivery/assessment';
import type { MixInput } from '@/metering/delivery/mix';
import { getStandard } from '@/metering/delivery/standards';
import { locateRequests } from '@/screens/Board/modules/Timeline/locateRequests';
import { useAppSelector } from '@/store';
import useMeasurement from '@/store/loudness/useMeasurement';
import { getSourceName } from '@/utility/connectionText';
import { useServices } from '@/utility/services';
import usePeriodicRender from '@/utility/usePeriodicRender';
import LimitList from './components/LimitList';
import MeasurementSettings from './components/MeasurementSettings';
import OverList from './components/OverList';
import SourceRoles from './components/SourceRoles';
import VerdictSummary from './components/VerdictSummary';
import { createReport } from './report';
import useRoleNames from './useRoleNames';

interface DeliveryCheckProps {
    input: MixInput;
    onClose(): void;
}

const REFRESH_INTERVAL_MS = 500;

export default function DeliveryCheck({ input, onClose }: DeliveryCheckProps): ReactElement {
    const services = useServices();
    const navigation = useNavigation();
    const standard = useAppSelector((state) => getStandard(state.board.standardId));
    const { measurement } = useMeasurement();
    const roleNames = useRoleNames();
    const [hasShareFailed, setHasShareFailed] = useState(false);
    usePeriodicRender(REFRESH_INTERVAL_MS);

    const assessment = assessDelivery(input, standard, measurement);
    // Decided on opening, so that the control does not move once a stem is chosen.
    const [areRolesFirst] = useState(assessment.verdict.basis.missingInput === 'dialogueStem');

    const handleShare = (): void => {
        setHasShareFailed(false);
        const report = createReport({ input, standard, measurement, roleNames, date: new Date() });
        services.shareText(t('report-title'), report).catch(() => setHasShareFailed(true));
    };

    const handleLocate = (record: number): void => {
        onClose();
        navigation.navigate('Board');
        locateRequests.emit(record);
    };

    const footer = (
        <>
            {hasShareFailed && <Fill><ErrorMessage>{t('delivery-share-failed')}</ErrorMessage></Fill>}
            <Button title={t('delivery-share')} icon={ShareIcon} onPress={handleShare} />
        </>
    );

    return (
        <Sheet title={t('delivery-title')} onClose={onClose} footer={footer}>
            <VerdictSummary verdict={assessment.verdict} subject={`${standard.name} · ${getSourceName(input.source)}`} />
            {areRolesFirst && <SourceRoles />}
            <LimitList verdict={assessment.verdict} roleNames={roleNames} />
            <OverList assessment={assessment} onLocate={handleLocate} />
            <MeasurementSettings session={input.session} />
            {!areRolesFirst && <SourceRoles />}
        </Sheet>
    );
}
