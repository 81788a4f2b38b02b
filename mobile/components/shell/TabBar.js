import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon, Text, Touch } from '../ui';
import { styles } from './styles/TabBar.styles';

function useKeyboardIsOpen() {
    const [open, setOpen] = useState(false);
    useEffect(() => {
        const listeners = [
            Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
            Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    return open;
}

export function TabBar({ state, descriptors, navigation, insets }) {
    if (useKeyboardIsOpen()) return null;
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
            {state.routes.map(({ key, name }, index) => {
                const { title, icon } = descriptors[key].options;
                const active = index === state.index;
                const color = active ? 'white' : 'onNight';

                function open() {
                    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                    if (!active) navigation.navigate(name);
                }

                return (
                    <Touch
                        key={key}
                        role="tab"
                        label={title}
                        aria-selected={active}
                        onPress={open}
                        style={styles.tab}
                    >
                        <View style={[styles.disc, active && styles.activeDisc]}>
                            <Icon name={active ? icon : `${icon}-outline`} size={22} color={color} />
                        </View>
                        <Text
                            variant="tag"
                            color={color}
                            lines={1}
                            maxFontSizeMultiplier={1.2}
                            style={!active && styles.resting}
                        >
                            {title}
                        </Text>
                    </Touch>
                );
            })}
        </View>
    );
}
