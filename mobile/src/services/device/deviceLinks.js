import * as Linking from 'expo-linking';

export function createDeviceLinks() {
  let isLaunchUrlRead = false;

  return {
    /** Calls `onOpen(queryParameters)` for each deep link, the one that launched the app included. */
    subscribe(onOpen) {
      const handleUrl = (url) => url && onOpen(Linking.parse(url).queryParams ?? {});
      if (!isLaunchUrlRead) Linking.getInitialURL().then(handleUrl);
      isLaunchUrlRead = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
