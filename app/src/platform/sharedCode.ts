// A phone has all of the code in one bundle.
export {};
