import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styles } from './styles/PhoneColumn.styles';

/** The room that the app has: above the keyboard, and of phone width on a wide screen. */
export const PhoneColumn = ({ children }) => (
    <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </KeyboardAvoidingView>
);
