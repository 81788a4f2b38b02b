import { parseWebLink } from '@townpick/rules';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { showProblem } from '../stores/overlays';

const cannotOpen = () => showProblem("Can't open link");

export const openWebLink = (address) =>
    parseWebLink(address) ? openBrowserAsync(address).catch(cannotOpen) : cannotOpen();

// In "+44 (0)20…" the bracketed zero is not dialled.
export const callPhone = (phone) =>
    Linking.openURL(`tel:${phone.replace(/(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '')}`).catch(cannotOpen);

export const writeEmail = (address) =>
    Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(cannotOpen);
