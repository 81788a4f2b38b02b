import { TextInput } from 'react-native';
import { colors } from '../../constants/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { styles } from './styles/SearchBox.styles';

export const SearchBox = ({ label, value, onChange, fill, ...props }) => (
    <Row fill={fill} style={styles.box}>
        <Icon name="search" size={19} color="secondary" />
        <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.secondary}
            value={value}
            onChangeText={onChange}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
            {...props}
        />
        {value !== '' && (
            <IconButton icon="close-circle" label="Clear the search" onPress={() => onChange('')} />
        )}
    </Row>
);
