import { Component } from 'react';
import { EmptyState, Page, Stack } from '../ui';

export class CrashGuard extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error) {
        this.props.onCrash(error);
    }

    restart = async () => {
        await this.props.beforeRestart();
        this.setState({ crashed: false });
    };

    render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Page>
                <Stack fill center>
                    <EmptyState
                        icon="construct-outline"
                        title="Something went wrong"
                        message="Townpick hit a problem. Your bookings are safe."
                        action="Restart"
                        onAction={this.restart}
                    />
                </Stack>
            </Page>
        );
    }
}
