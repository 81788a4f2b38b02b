// Made-up businesses. Each offer is [picture, title, price, old price, description, other fields].

const weekly = (weekdays, capacity, ...times) =>
    weekdays.flatMap((weekday) =>
        times.map((range) => ({ weekday, start: range.slice(0, 5), end: range.slice(6), capacity })),
    );

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];
const THURSDAY_TO_SUNDAY = [4, 5, 6, 0];

const CASH_ONLY = { paymentMethods: ['cash'] };
const ONLINE_ONLY = { paymentMethods: ['online'] };
const ANY_WAY = { paymentMethods: ['cash', 'online', 'partial'], partialPercent: 30 };

const dinner = { slots: weekly(TUESDAY_TO_SATURDAY, 20, '19:00-20:30', '21:00-22:30'), maxPeople: 8 };
const mornings = { slots: weekly(DAILY, 16, '10:00-11:30', '12:00-13:30'), maxPeople: 6 };
const treatment = {
    slots: weekly(TUESDAY_TO_SATURDAY, 3, '10:00-11:00', '14:00-15:00', '17:30-18:30'),
    maxPeople: 2,
};
const workshop = { slots: weekly([3, 6, 0], 8, '11:00-13:00', '16:00-18:00'), maxPeople: 4 };
const show = { slots: weekly(THURSDAY_TO_SUNDAY, 60, '22:00-00:30'), maxPeople: 8 };
const delivered = (stock, deliveryFee) => ({ type: 'product', category: 'Products', stock, deliveryFee });

// prettier-ignore
export const VENDORS = [
    {
        name: 'Ventomar Outdoors', logo: 'outdoors', category: 'Activities', city: 'lisbon', address: 'Doca de Santo Amaro 12',
        description: 'Small-group trips on the water, on the rock and in the air, led by guides who grew up here.',
        offers: [
            ['kayak', 'Sunset kayak tour', '28', '35', 'Paddle a sheltered bay as the light turns. Kayak, vest and dry bag are included, and no experience is needed.', { slots: weekly(DAILY, 10, '15:00-17:00', '17:30-19:30'), maxPeople: 6, video: 'kayak', ...CASH_ONLY }],
            ['balloon', 'Sunrise balloon flight', '100', '125', 'Drift over vineyards and cork woods at first light. Transport from central Lisbon is included.', { slots: weekly(THURSDAY_TO_SUNDAY, 8, '06:30-07:30', '08:00-09:00', '09:30-10:30'), maxPeople: 4, ...ANY_WAY }],
            ['climbing', 'First climb on real rock', '39', '55', 'Two hours on easy sea cliffs with one guide for every four climbers. Shoes, harness and helmet are provided.', { ...workshop, paymentMethods: ['partial'], partialPercent: 50 }],
        ],
    },
    {
        name: 'Nori & Névoa', logo: 'japanese-kitchen', category: 'Restaurants', city: 'lisbon', address: 'Rua da Boavista 84',
        description: 'A twelve-seat Japanese kitchen that buys its fish on the Atlantic coast each morning.',
        offers: [
            ['sushi', 'Ten-piece sushi tasting', '28', '40', "The chef's choice of ten nigiri from the day's catch, with miso soup and green tea.", { ...dinner, ...ANY_WAY }],
            ['ramen', 'Ramen night menu', '13.95', '20', 'A bowl of eighteen-hour broth, three gyoza and a drink. A vegan broth is always on.', dinner],
            ['sushi-detail', 'Sushi box for two, delivered', '32', '42', 'Twenty-four pieces, packed cold and brought to your door the same evening.', delivered(20, '3.50')],
        ],
    },
    {
        name: 'Clave Roxa Club', logo: 'jazz-club', category: 'Events', city: 'alfama', address: 'Beco do Azinhal 5',
        description: 'A vaulted cellar with live music four nights a week.',
        offers: [
            ['jazz', 'Late-night jazz set', '18', '24', 'A reserved seat for the house quartet and its guests, with a welcome drink.', show],
            ['comedy-night', 'Winter comedy night', '9', '12', 'Five comedians, in English, in one warm cellar.', { ...show, expired: true }],
            ['comedy-night-detail', 'Open-mic comedy evening', '6', '10', 'New voices try five minutes each, and a headliner closes the night.', { ...show, ...CASH_ONLY }],
        ],
    },
    {
        name: 'Terraço Luzalta', logo: 'rooftop-venue', category: 'Events', city: 'lisbon', address: 'Calçada do Combro 58',
        description: 'A rooftop above the old town, with the river on one side and a big screen on the other.',
        offers: [
            ['open-air-cinema', 'Rooftop cinema night', '12', '15', 'A deckchair, a blanket, popcorn and a classic film. If it rains, the screen moves indoors.', { ...show, ...ONLINE_ONLY }],
            ['wine-tasting', 'Five wines at sunset', '24', '32', 'Five small producers, poured by a sommelier, with cheese and bread.', { ...dinner, ...ANY_WAY }],
        ],
    },
    {
        name: 'Lotus Calma', logo: 'spa', category: 'Beauty', city: 'belem', address: 'Rua de Belém 31',
        description: 'A quiet day spa in a garden house near the river.',
        offers: [
            ['massage', 'Hot stone massage', '42', '60', 'An hour of warm basalt and almond oil, with tea in the garden afterwards.', { ...treatment, ...ANY_WAY }],
            ['facial', 'Crème and rose facial', '35', '50', 'A gentle cleanse, steam, mask and massage for dry or tired skin.', treatment],
            ['massage-detail', 'Back and shoulders, 30 minutes', '22', null, 'A focused half hour for people who sit at a desk all day.', treatment],
        ],
    },
    {
        name: 'Pétala Brava', logo: 'florist', category: 'Products', city: 'lisbon', address: 'Praça das Flores 9',
        description: 'Seasonal flowers from growers within an hour of the shop, tied by hand.',
        offers: [
            ['bouquet', 'Spring bouquet', '27', '36', 'Twenty stems of whatever is best this week, wrapped in paper with a handwritten card.', { ...delivered(24, '5'), ...ANY_WAY }],
            ['bouquet-detail', 'Peony bunch', '34', '45', 'Ten peonies, cut in bud so that they open in your home.', delivered(0, '5')],
        ],
    },
    {
        name: 'Café Andorinha', logo: 'cafe', category: 'Restaurants', city: 'alfama', address: 'Largo de São Miguel 3',
        description: 'A corner café that roasts its own coffee and serves breakfast until three.',
        offers: [
            ['brunch', 'Slow brunch with fresh juice', '14', '19', 'Eggs, sourdough, avocado, fruit, orange juice and any coffee.', mornings],
            ['coffee-beans', 'House roast, 500 g', '11.50', '15', 'Chocolate and plum, roasted on Mondays. Whole beans in a resealable bag.', delivered(60, '2.90')],
            ['coffee-beans-detail', 'Coffee tasting at the roaster', '15', '20', 'Taste five origins side by side and take a small bag home.', { ...workshop, category: 'Activities' }],
        ],
    },
    {
        name: 'Brasalina Pizzeria', logo: 'pizzeria', category: 'Restaurants', city: 'porto', address: 'Rua de Cedofeita 210',
        description: 'Two-day dough and an oak-fired oven.',
        offers: [
            ['pizza', 'Wood-fired pizza and a drink', '11', '16', 'Any pizza from the menu, with a beer, a glass of wine or a lemonade.', dinner],
            ['pizza-detail', 'Make your own pizza', '25', '35', 'Stretch, top and fire two pizzas, then sit down and eat them.', { ...workshop, category: 'Activities', ...ANY_WAY }],
            ['wine-tasting-detail', 'Douro wines and small plates', '19', '26', 'Three glasses from the valley, each with a plate from the oven.', dinner],
        ],
    },
    {
        name: 'Barro Lento Studio', logo: 'pottery-studio', category: 'Activities', city: 'porto', address: 'Rua do Almada 402',
        description: 'Eight wheels, one kiln and patient teachers.',
        offers: [
            ['pottery', 'Throw your first bowl', '32', '45', 'Two hours at the wheel. We glaze and fire your best piece for you to collect.', { ...workshop, ...ANY_WAY }],
            ['pottery-detail', 'Paint a vase', '21', '28', 'Choose a shape and decorate it in the northern style. Children are welcome.', workshop],
        ],
    },
    {
        name: 'Migalha Dourada', logo: 'bakery', category: 'Products', city: 'porto', address: 'Rua das Flores 77',
        description: 'A family bakery that has lit its ovens at four every morning for three generations.',
        offers: [
            ['bakery-box', 'Weekend pastry box', '16', '22', 'Six pastries, baked that morning and delivered before ten.', delivered(8, '2.50')],
            ['bakery-box-detail', 'Office breakfast for twelve', '38', '48', 'Twenty-four small pastries and two litres of fresh orange juice.', delivered(15, '0')],
        ],
    },
    {
        name: 'Pavio Manso', logo: 'candle-shop', category: 'Products', city: 'porto', address: 'Rua de Miguel Bombarda 140',
        description: 'Soy candles poured in small batches and scented with local herbs.',
        offers: [
            ['candles', 'Fig and cedar candle', '14', '18', 'Forty hours of slow light in a reusable amber jar.', delivered(40, '3.90')],
            ['candles-detail', 'Pour your own candle', '24', '30', 'Blend a scent, set a wick and take two candles home.', { ...workshop, category: 'Activities' }],
        ],
    },
    {
        name: 'Salão Fio Solto', logo: 'salon', category: 'Beauty', city: 'porto', address: 'Avenida da Boavista 615',
        description: 'Cuts, colour and nails, without the hard sell.',
        offers: [
            ['haircut', 'Cut, wash and blow-dry', '24', '38', 'A consultation, a wash with a head massage, a cut and a finish, for any length of hair.', treatment],
            ['manicure', 'Gel manicure', '17', '25', 'Shaping, cuticle care and a gel colour that lasts three weeks. Removal is included.', { ...treatment, ...CASH_ONLY }],
        ],
    },
];

export const PICKS = {
    'Sunrise balloon flight':
        'A full hour in the air, never more than eight in the basket, and breakfast where you land.',
    'Ten-piece sushi tasting': 'The freshest fish we have eaten at this price.',
    'Hot stone massage': 'A full hour, and nobody hurries you out of the garden.',
    'Throw your first bowl': 'Small classes, and you keep what you make.',
    'Wood-fired pizza and a drink': 'A proper dinner out for the price of a takeaway.',
};

export const BANNERS = [
    { picture: 'weekend', headline: 'Out on the water', offer: 'Sunset kayak tour', city: 'lisbon' },
    { picture: 'night-out', headline: 'Stay out late', offer: 'Late-night jazz set', city: 'lisbon' },
    { picture: 'market-street', headline: 'Every business here is checked by a person' },
];
