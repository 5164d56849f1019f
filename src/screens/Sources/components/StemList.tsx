import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import SourceRoles from '@/screens/modals/DeliveryCheck/components/SourceRoles';
import { useAppSelector } from '@/store';
import { selectDisplayedSources } from '@/store/stems/selectors';
import ListSection from './ListSection';
import StemRow from './StemRow';

const Footnote = styled(Caption)`
    margin-top: 12px;
`;

export default function StemList(): ReactElement {
    const sources = useAppSelector(selectDisplayedSources);
    return (
        <>
            <ListSection title={t('stems-heading')}>
                {sources.map((source, index) => <StemRow key={source.id} source={source} hasNudge={index > 0} />)}
                {sources.length === 0 && <Footnote>{t('stems-empty')}</Footnote>}
                {sources.length > 1 && <Footnote>{t('stems-nudge-hint')}</Footnote>}
            </ListSection>
            {sources.length > 1 && <SourceRoles />}
        </>
    );
}
