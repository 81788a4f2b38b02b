const PORTUGAL = { timeZone: 'Europe/Lisbon', currency: 'EUR' };

export const CITIES = {
    lisbon: { name: 'Lisbon', lat: 38.7223, lng: -9.1393, ...PORTUGAL },
    alfama: { parent: 'lisbon', name: 'Lisbon', area: 'Alfama', lat: 38.7118, lng: -9.1301, ...PORTUGAL },
    belem: { parent: 'lisbon', name: 'Lisbon', area: 'Belém', lat: 38.6979, lng: -9.2064, ...PORTUGAL },
    porto: { name: 'Porto', lat: 41.1579, lng: -8.6291, ...PORTUGAL },
};

export const CATEGORY_ICONS = {
    Restaurants: 'restaurant',
    Beauty: 'sparkles',
    Activities: 'bicycle',
    Events: 'ticket',
    Products: 'bag-handle',
};
