/** The most that each input may hold. Text limits count characters. */
export const LIMITS = {
    address: 300,
    availabilityDays: 366,
    closedDates: 366,
    comment: 500,
    count: 9999,
    description: 5000,
    documents: 3,
    email: 254,
    galleryItems: 10,
    keyword: 200,
    link: 500,
    // Times the largest count, this is still a safe integer.
    minorAmount: 99_999_999_999,
    name: 120,
    note: 1000,
    phone: 40,
    pickNote: 200,
    pictureMegabytes: 20,
    pictureMegapixels: 100,
    reason: 1000,
    registrationNumber: 60,
    slots: 700,
    stock: 1_000_000,
    title: 150,
    videoMegabytes: 100,
    viewedOffers: 100,
};

export const SIGN_IN_CODE = { digits: 6, minutes: 10 };
