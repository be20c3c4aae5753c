// The home-screen widget, which only Android has. Its library is imported from the Android sibling alone.
export interface HomeWidget {
  /** Answers the system's requests, which may start the app without a screen. */
  register(): void;
  /** Redraws after every change, until the returned function is called. */
  keepFresh(): () => void;
}

export const homeWidget: HomeWidget | undefined = undefined;
