import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import MinusIcon from '@/assets/icons/minus.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import ErrorMessage from '@/components/ErrorMessage';
import { Column, Row } from '@/components/Layout';
import { SIGNED_NUMBER_KEYBOARD, TextBox } from '@/components/TextField';
import { MAX_FONT_SCALE } from '@/components/theme';
import { Caption } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { MAX_NUDGE_MS, nudgeSchema, updateStem } from '@/store/stems';
import type { DisplayedSource } from '@/store/stems/types';
import { getSourceName } from '@/utility/connectionText';
import { formatSignedNumber } from '@/utility/formatNumber';
import { parseNumber } from '@/utility/parseNumber';

const Container = styled(Column)`
    width: 188px;
    padding: 8px 0px;
`;

const NudgeBox = styled(TextBox)`
    width: 68px;
    padding: 0px;
    text-align: center;
    font-variant: tabular-nums;
`;

function parseNudge(text: string): number | undefined {
    return nudgeSchema.safeParse(parseNumber(text, ['ms'])).data;
}

/** Typed text applies when editing ends. Invalid text stays in the box with its error. */
export default function NudgeControl({ source }: { source: DisplayedSource }): ReactElement {
    const dispatch = useAppDispatch();
    const [draft, setDraft] = useState<{ text: string; hasError: boolean } | null>(null);
    const names = { label: getSourceName(source) };

    const stepNudge = (stepMs: number): void => {
        setDraft(null);
        dispatch(updateStem({ label: source.label, delayMs: source.delayMs + stepMs }));
    };

    const handleChange = (text: string): void => {
        setDraft({ text, hasError: false });
    };

    const commitDraft = (): void => {
        if (!draft) {
            return;
        }
        const delayMs = parseNudge(draft.text);
        if (delayMs === undefined) {
            setDraft({ ...draft, hasError: true });
            return;
        }
        setDraft(null);
        dispatch(updateStem({ label: source.label, delayMs }));
    };

    return (
        <Container $gap={4}>
            <Row $gap={4}>
                <Button
                    title={t('nudge-earlier', names)}
                    icon={MinusIcon}
                    isIconOnly
                    variant="neutral"
                    disabled={source.delayMs <= -MAX_NUDGE_MS}
                    onPress={() => stepNudge(-1)}
                />
                <NudgeBox
                    aria-label={t('nudge-label', names)}
                    keyboardType={SIGNED_NUMBER_KEYBOARD}
                    enterKeyHint="done"
                    selectTextOnFocus
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    value={draft?.text ?? formatSignedNumber(source.delayMs)}
                    $hasError={draft?.hasError}
                    onChangeText={handleChange}
                    onBlur={commitDraft}
                />
                <Button
                    title={t('nudge-later', names)}
                    icon={PlusIcon}
                    isIconOnly
                    variant="neutral"
                    disabled={source.delayMs >= MAX_NUDGE_MS}
                    onPress={() => stepNudge(1)}
                />
                <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{t('nudge-unit')}</Caption>
            </Row>
            {draft?.hasError && <ErrorMessage>{t('nudge-error')}</ErrorMessage>}
        </Container>
    );
}
