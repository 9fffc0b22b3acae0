export const defaultServer: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;

export const canChooseServer: boolean = false;
