import { Component, type PropsWithChildren, type ReactNode } from 'react';
import Button from '@/components/Button';
import { t } from '@/localisation';
import ModuleMessage from './shared/ModuleMessage';

interface State {
    hasFailed: boolean;
}

/** Keeps one module's error from taking the board down. */
export default class ModuleErrorBoundary extends Component<PropsWithChildren, State> {
    state: State = { hasFailed: false };

    static getDerivedStateFromError(): State {
        return { hasFailed: true };
    }

    render(): ReactNode {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <ModuleMessage message={t('module-failed')}>
                <Button title={t('try-again')} onPress={() => this.setState({ hasFailed: false })} />
            </ModuleMessage>
        );
    }
}
