import type { ReactElement } from 'react';
import SourcesIcon from '@/assets/icons/sources.svg';
import WarningIcon from '@/assets/icons/warning.svg';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { t } from '@/localisation';
import { createTarget } from '@/metering/connection/types';
import { useAppSelector } from '@/store';
import type { DiscoveredSender } from '@/stream/discovery';
import { MAX_RECEIVERS } from '@/stream/wire/constants';
import { useServices } from '@/utility/services';
import ListSection from './ListSection';
import SenderRow from './SenderRow';
import useRunDemo from './useRunDemo';

function describeSender({ role, stemCount }: DiscoveredSender): string {
    return role === 'master' ? `${t('sender-role-master')} · ${t('sender-stem-count', { count: stemCount })}` : t('sender-role-stem');
}

export default function SenderList(): ReactElement {
    const { senders, isNetworkDenied, isDemo, link, target } = useAppSelector((state) => state.connection);
    const services = useServices();
    const runDemo = useRunDemo();
    const isTargetUnlisted = target !== null && !senders.some(({ id }) => id === target.id);
    const isEmpty = senders.length === 0 && link.status !== 'live';

    return (
        <ListSection title={t('senders-heading')}>
            {senders.map((sender) => (
                <SenderRow
                    key={sender.id}
                    target={createTarget(sender)}
                    description={describeSender(sender)}
                    link={sender.id === target?.id ? link : null}
                    isFull={sender.receiverCount >= MAX_RECEIVERS}
                />
            ))}
            {isTargetUnlisted && (
                <SenderRow target={target} description={t(target.isManual ? 'sender-typed' : 'sender-last-used')} link={link} />
            )}
            {isNetworkDenied && (
                <EmptyState icon={WarningIcon} title={t('senders-denied')} description={t('senders-denied-advice')}>
                    <Button title={t('senders-open-settings')} onPress={() => services.openSystemSettings()} />
                </EmptyState>
            )}
            {isEmpty && !isNetworkDenied && (
                <EmptyState icon={SourcesIcon} title={t('senders-empty')} description={t('senders-empty-advice')}>
                    {!isDemo && <Button title={t('senders-try-demo')} variant="filled" onPress={runDemo} />}
                </EmptyState>
            )}
        </ListSection>
    );
}
