import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { Column, Fill, Row } from '@/components/Layout';
import { TextBox } from '@/components/TextField';
import { Heading } from '@/components/Typography';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { parseAddress } from '@/stream/parseAddress';
import { DEFAULT_PORT } from '@/stream/wire/constants';
import { useConnectionManager } from '@/utility/services';

export default function AddressForm(): ReactElement {
    const connectionManager = useConnectionManager();
    const liveTarget = useAppSelector(({ connection }) => (connection.link.status === 'live' ? connection.target : null));
    const [text, setText] = useState('');
    const [error, setError] = useState<string>();

    const handleChange = (newText: string): void => {
        setText(newText);
        setError(undefined);
    };

    const handleSubmit = (): void => {
        const result = parseAddress(text);
        if ('error' in result) {
            setError(t(`address-error-${result.error}`));
            return;
        }
        // Typing the address that is already connected must not discard its programme record.
        const { host, port } = result.address;
        const isConnected = liveTarget?.host === host && liveTarget.port === port;
        connectionManager.connect(isConnected ? liveTarget : { id: null, name: host, host, port, isManual: true });
        Keyboard.dismiss();
    };

    return (
        <Column $gap={12}>
            <Heading>{t('address-heading')}</Heading>
            <Field label={t('address-label')} hint={t('address-hint', { port: DEFAULT_PORT })} error={error}>
                <Row>
                    <Fill>
                        <TextBox
                            aria-label={t('address-label')}
                            placeholder={t('address-placeholder')}
                            autoCapitalize="none"
                            inputMode="url"
                            enterKeyHint="go"
                            value={text}
                            $hasError={error !== undefined}
                            onChangeText={handleChange}
                            onSubmitEditing={handleSubmit}
                        />
                    </Fill>
                    <Button title={t('address-connect')} onPress={handleSubmit} />
                </Row>
            </Field>
        </Column>
    );
}
