import { create } from 'zustand';
import { useSession } from './session';

/**
 * By offer id: what is `typed` in its form, the checked `details` that go to Checkout, and any
 * `attempt` whose outcome is unknown.
 */
const useDrafts = create(() => ({}));

export const useDraft = (offerId) => useDrafts((drafts) => drafts[offerId]);

export const typedInDraft = (offerId) => useDrafts.getState()[offerId]?.typed;

export const updateDraft = (offerId, changes) =>
    useDrafts.setState((drafts) => ({ [offerId]: { ...drafts[offerId], ...changes } }));

export const dropDraft = (offerId) => useDrafts.setState({ [offerId]: undefined });

export const dropAllDrafts = () => useDrafts.setState({}, true);

// Drafts outlast a session that lapses, but only for the person who typed them.
let lastUserId;
useSession.subscribe(({ user }) => {
    if (!user) return;
    if (lastUserId && lastUserId !== user.id) dropAllDrafts();
    lastUserId = user.id;
});
