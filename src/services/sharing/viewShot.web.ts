/** On the web it brings a whole renderer, so it is fetched only when a picture is asked for. */
export const loadViewShot = (): Promise<typeof import('react-native-view-shot')> =>
  import('react-native-view-shot');
