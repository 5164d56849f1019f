import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import TrashIcon from '@/assets/icons/trash.svg';
import Button from '@/components/Button';
import { Fill, Hairline } from '@/components/Layout';
import Sheet from '@/components/Sheet';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import { needsReflow } from '@/screens/Board/arrangement/reflow';
import { getDefaultSettings, getDefinition } from '@/screens/Board/components/moduleTypes';
import { useAppSelector } from '@/store';
import type { BoardModule } from '@/store/board/types';
import { selectDisplayedSources } from '@/store/stems/selectors';
import ColourControl from './components/ColourControl';
import { TextControl, ToggleControl } from './components/controls';
import ModulePreview from './components/ModulePreview';
import SourceField from './components/SourceField';
import TypeField from './components/TypeField';
import TypeSettingFields from './components/TypeSettingFields';
import { applyFormOutput, createFormValues, describeIssue, type FormOutput, formSchema, type FormValues } from './formSchema';

interface ModuleSettingsProps {
    module: BoardModule;
    onSave(module: BoardModule): void;
    onRemove(): void;
    onClose(): void;
}

const WIDTH_WITH_PREVIEW = 1040;

export default function ModuleSettings({ module, onSave, onRemove, onClose }: ModuleSettingsProps): ReactElement {
    const sources = useAppSelector(selectDisplayedSources);
    const hasPreview = !needsReflow(useWindowDimensions());
    const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
    const form = useForm<FormValues, unknown, FormOutput>({
        defaultValues: createFormValues(module.type, module.settings, sources),
        resolver: zodResolver(formSchema, { error: describeIssue }),
    });
    const { subscribe, trigger, formState: { isDirty, errors } } = form;
    const hasErrors = Object.keys(errors).length > 0;
    const type = useWatch({ control: form.control, name: 'type' });
    const definition = getDefinition(type);

    // Changing one field can clear the error of another, as with the two ends of a scale.
    useEffect(() => {
        return hasErrors ? subscribe({ formState: { values: true }, callback: () => trigger() }) : undefined;
    }, [hasErrors, subscribe, trigger]);

    /** The settings that every type has are kept. The others start from the new type's defaults, since scales differ by type. */
    const changeType = (nextType: string): void => {
        if (nextType === type) {
            return;
        }
        const { sourceId, sourceLabel, label, colourIdx, autoScale } = form.getValues();
        const typeSettings = nextType === module.type ? module.settings : getDefaultSettings(nextType);
        const settings = { ...typeSettings, sourceId, sourceLabel, label, colourIdx, autoScale };
        form.reset(createFormValues(nextType, settings, sources), { keepDefaultValues: true });
    };

    /** Choosing a stem would otherwise change nothing on a bridge that shows every source. */
    const showInputOnly = (): void => {
        if (definition.settings.includes('bridgeSources')) {
            form.setValue('bridgeSources', 'input', { shouldDirty: true });
        }
    };

    const submitForm = form.handleSubmit((output) => onSave(applyFormOutput(module, output)));

    const footer = isConfirmingDiscard ? (
        <>
            <Fill><Label role="alert">{t('setting-discard-question')}</Label></Fill>
            <Button title={t('setting-keep-editing')} variant="neutral" onPress={() => setConfirmingDiscard(false)} />
            <Button title={t('setting-discard')} variant="danger" onPress={onClose} />
        </>
    ) : (
        <>
            <Button title={t('setting-remove')} icon={TrashIcon} isIconOnly={!hasPreview} variant="danger" onPress={onRemove} />
            <Fill>{hasErrors && <Caption $colour="danger">{t('setting-error-summary')}</Caption>}</Fill>
            <Button title={t('cancel')} variant="neutral" onPress={onClose} />
            <Button title={t('save')} variant="filled" onPress={() => submitForm()} />
        </>
    );

    return (
        <FormProvider {...form}>
            <Sheet
                title={t('setting-title')}
                maxWidth={hasPreview ? WIDTH_WITH_PREVIEW : undefined}
                aside={hasPreview && <ModulePreview module={module} />}
                footer={footer}
                onClose={isDirty ? () => setConfirmingDiscard(true) : onClose}
            >
                <TypeField type={type} onChange={changeType} />
                <SourceField onSelectStem={showInputOnly} />
                <TypeSettingFields names={definition.settings} />
                <Hairline />
                <TextControl name="label" label={t('setting-label')} placeholder={t(definition.name)} />
                <ColourControl name="colourIdx" label={t('setting-colour')} />
                <ToggleControl name="autoScale" />
            </Sheet>
        </FormProvider>
    );
}
