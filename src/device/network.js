import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo probes a Google host. Its verdict on the internet is of no use either: a
// shop's server may be on Wi-Fi that has none. Sync learns from its own requests who answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Reports whether the phone has any network, now and on each change. Returns an unsubscribe. */
  watch: onChange => {
    let reported;
    return NetInfo.addEventListener(state => {
      const isConnected = state.isConnected !== false;
      if (isConnected !== reported) onChange(isConnected);
      reported = isConnected;
    });
  },
};
