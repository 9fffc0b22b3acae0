export interface SystemNotice {
  /** A later notice with the same tag takes its place. */
  tag: string;
  title: string;
  body: string;
  onPress: () => void;
}

export interface SystemNotices {
  /** Whether the user has yet to allow or refuse them. */
  canAsk: () => boolean;
  ask: () => Promise<unknown>;
  /** Shows one if they are allowed and the user is looking elsewhere. */
  show: (notice: SystemNotice) => void;
}

/** A phone suspends the app's socket in the background, so it would have nothing to show. */
export const systemNotices: SystemNotices = { canAsk: () => false, ask: () => Promise.resolve(), show() {} };
