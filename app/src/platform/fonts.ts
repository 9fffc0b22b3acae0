// A phone has its fonts built in (see app.config.ts).
export {};
