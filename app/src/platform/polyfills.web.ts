// Browsers have everything that the phone app has to add.
export {};
