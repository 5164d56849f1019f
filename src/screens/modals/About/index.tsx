import type { ReactElement } from 'react';
import CupolaIcon from '@/assets/icons/cupola.svg';
import Field from '@/components/Field';
import Icon from '@/components/Icon';
import { Fill, Hairline, Row } from '@/components/Layout';
import OptionGroup from '@/components/OptionGroup';
import Sheet from '@/components/Sheet';
import { Caption, Label, Text } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { settingsSchema, updateSettings } from '@/store/settings';
import { version } from '../../../../package.json';

const THEME_NAMES = settingsSchema.shape.theme.unwrap().options;

export default function About({ onClose }: { onClose(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const activeTheme = useAppSelector((state) => state.settings.theme);

    return (
        <Sheet title={t('about-title')} maxWidth={480} onClose={onClose}>
            <OptionGroup
                label={t('about-theme')}
                options={THEME_NAMES.map((value) => ({ value, title: t(`about-theme-${value}`) }))}
                value={activeTheme}
                onChange={(theme) => dispatch(updateSettings({ theme }))}
            />
            <Field label={t('about-privacy')}>
                <Text>{t('about-privacy-statement')}</Text>
            </Field>
            <Hairline />
            <Row $gap={14}>
                <Icon source={CupolaIcon} size={40} colour="accent" />
                <Fill>
                    <Label>{t('about-version', { version })}</Label>
                    <Caption>{t('about-credits')}</Caption>
                </Fill>
            </Row>
        </Sheet>
    );
}
