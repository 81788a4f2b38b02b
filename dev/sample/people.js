export const LOGINS = {
    shopper: { email: 'shopper@townpick.test', fullName: 'Ana Ribeiro', phone: '+351 912 000 101' },
    vendor: { email: 'vendor@townpick.test', fullName: 'Rui Matos' },
    admin: { email: 'admin@townpick.test', fullName: 'Marta Lopes', role: 'admin' },
};

// prettier-ignore
export const CUSTOMER_NAMES = [
    'Beatriz Nunes', 'Tiago Faria', 'Inês Carvalho', 'Oliver Grant', 'Sofia Mendes', 'Lukas Brandt', 'Carla Pires',
    'Nuno Teixeira', 'Amélie Roux', 'Diogo Santos', 'Priya Nair', 'Helena Couto', 'Marco Bianchi', 'Joana Reis',
];

export const COMMENTS = {
    5: [
        'Exactly as described, and the team could not have been kinder.',
        'Booked in a minute and it all went to plan. We will be back.',
        'Worth the full price, so the deal was a treat.',
        'A birthday surprise that went down perfectly.',
        'You can tell that they care about what they do.',
        '',
    ],
    4: [
        'Very good value, with a short wait.',
        'Lovely, and easy to arrange.',
        'Good quality and no hidden extras.',
        '',
    ],
    3: ['Fine for the price, though it felt a little rushed.'],
};
