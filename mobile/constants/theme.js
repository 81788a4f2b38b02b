export const colors = {
    brand: '#0066E6',
    brandDeep: '#0052CC',
    brandEdge: '#BFDBFE',
    sky: '#00C6FF',
    navy: '#0A3585',
    night: '#0C1424',
    nightRaised: '#1A2238',
    onNight: '#9CA3AF',
    ink: '#0F172A',
    secondary: '#5B6B82',
    border: '#E2E8F0',
    outline: '#8492A6',
    page: '#F8FAFC',
    tint: '#EFF6FF',
    skeleton: '#E0E6ED',
    star: '#FFB800',
    white: '#FFFFFF',
    danger: '#991B1B',
    verified: '#047857',
    scrim: 'rgba(12, 20, 36, 0.6)',
    frost: 'rgba(255, 255, 255, 0.4)',
    glass: 'rgba(255, 255, 255, 0.16)',
};

/** Text on ground, for tags and notices. */
export const tones = {
    brand: { text: colors.brand, ground: colors.tint },
    neutral: { text: colors.secondary, ground: '#F1F5F9' },
    verified: { text: colors.verified, ground: '#ECFDF5' },
    pending: { text: '#854D0E', ground: '#FEF9C3' },
    confirmed: { text: '#166534', ground: '#DCFCE7' },
    danger: { text: colors.danger, ground: '#FEE2E2' },
    solid: { text: colors.white, ground: colors.brand },
    night: { text: colors.white, ground: colors.night },
};

const ACROSS = { start: { x: 0, y: 0.2 }, end: { x: 1, y: 0.8 } };
const CLEAR = 'rgba(12, 20, 36, 0)';

/** Props for LinearGradient. */
export const gradients = {
    header: { colors: [colors.night, colors.navy, colors.brand], ...ACROSS },
    button: { colors: [colors.brand, colors.brandDeep], ...ACROSS },
    tile: { colors: [colors.nightRaised, colors.night], ...ACROSS },
    progress: { colors: [colors.brand, colors.sky], ...ACROSS },
    celebration: { colors: [colors.navy, colors.brand, colors.brandDeep], locations: [0, 0.35, 1] },
    shadeTop: { colors: [colors.scrim, CLEAR], locations: [0, 0.35] },
    shadeBottom: { colors: [CLEAR, colors.scrim, 'rgba(12, 20, 36, 0.92)'] },
};

export const fonts = {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semibold: 'Poppins_600SemiBold',
    bold: 'Poppins_700Bold',
    mono: 'SpaceMono_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
    display: face(fonts.bold, 24, 32),
    title: face(fonts.bold, 20, 28),
    heading: face(fonts.semibold, 16, 24),
    price: face(fonts.bold, 16, 24),
    strong: face(fonts.semibold, 14, 21),
    label: face(fonts.medium, 13, 20),
    body: face(fonts.regular, 14, 22),
    caption: face(fonts.regular, 12, 18),
    tag: face(fonts.semibold, 11, 16),
    eyebrow: { ...face(fonts.semibold, 11, 16), letterSpacing: 1.2, textTransform: 'uppercase' },
    reference: { ...face(fonts.mono, 28, 40), letterSpacing: 2 },
    smallReference: face(fonts.mono, 13, 20),
};

export const radii = { small: 8, medium: 12, large: 16, sheet: 24, pill: 999 };
export const space = { gutter: 16, gap: 12 };
export const sizes = { touch: 44, control: 52, column: 480 };

export const shadows = {
    card: { boxShadow: '0 3px 10px rgba(0, 53, 128, 0.08)' },
    raised: { boxShadow: '0 4px 12px rgba(0, 82, 204, 0.28)' },
};
