import { countOf } from '@townpick/rules';
import { View } from 'react-native';
import { isSame } from '../../utils/lists';
import { DocumentPicture } from '../forms';
import { Caption, Card, Icon, Picture, Row, Section, Stack, Text } from '../ui';
import { styles } from './styles/VersionFields.styles';

// A version is a map of labels to values. A value is text, `{ pictures }` or `{ documents }`.

const isBlank = (value) => !value || (value.pictures ?? value.documents)?.length === 0;

function Value({ value, ...text }) {
    if (isBlank(value)) return <Caption>None</Caption>;
    if (typeof value === 'string') {
        return (
            <Text selectable {...text}>
                {value}
            </Text>
        );
    }
    return (
        <Row wrap gap={6}>
            {value.pictures?.map(({ url, kind }) => (
                <Picture key={url} url={kind === 'video' ? null : url} icon="videocam" size={52} />
            ))}
            {value.documents?.map((url, index) => (
                <DocumentPicture key={url} url={url} title={`Document ${index + 1}`} size={76} />
            ))}
        </Row>
    );
}

export const VersionFacts = ({ title, version }) => (
    <Section title={title}>
        <Card>
            {Object.entries(version)
                .filter(([, value]) => !isBlank(value))
                .map(([label, value]) => (
                    <Stack key={label} gap={2}>
                        <Caption>{label}</Caption>
                        <Value value={value} variant="label" />
                    </Stack>
                ))}
        </Card>
    </Section>
);

export function BeforeAndAfter({ before, after }) {
    const changed = Object.keys(after).filter((label) => !isSame(before[label], after[label]));
    if (changed.length === 0) return null;
    return (
        <Section title="What changed" note={countOf(changed.length, 'field')}>
            <Card>
                <Row gap={26}>
                    <Text variant="eyebrow" color="secondary" fill>
                        Before
                    </Text>
                    <Text variant="eyebrow" color="brand" fill>
                        After
                    </Text>
                </Row>
                {changed.map((label) => (
                    <Stack key={label} gap={4}>
                        <Text variant="strong">{label}</Text>
                        <Row gap={6}>
                            <View style={[styles.value, styles.before]}>
                                <Value value={before[label]} variant="label" color="secondary" />
                            </View>
                            <Icon name="arrow-forward" size={14} color="secondary" />
                            <View style={[styles.value, styles.after]}>
                                <Value value={after[label]} variant="label" color="brand" />
                            </View>
                        </Row>
                    </Stack>
                ))}
            </Card>
        </Section>
    );
}
