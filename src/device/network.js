import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// Left alone, netinfo probes a Google host. Its verdict on the internet is of no use either: a
// shop's server may be on Wi-Fi that has none. Sync learns from its own requests who answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A failure reaches the app only as the system's words, which iOS gives in the phone's language.
const PLAIN_HTTP = /CLEARTEXT|App Transport Security|TLS packet header|WRONG_VERSION_NUMBER/;
const UNTRUSTED =
  /certific|сертификат|not verified|Chain validation|(SSL|TLS) error|ошибк. (SSL|TLS)/i;
const LOCAL_URL =
  /^https?:\/\/((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[^/:]+\.local)[:/]/;

let networkType;

export const network = {
  /** Reports whether the phone has any network, now and on each change. Returns an unsubscribe. */
  watch: onChange => {
    let reported;
    return NetInfo.addEventListener(state => {
      networkType = state.type;
      const isConnected = state.isConnected !== false;
      if (isConnected !== reported) onChange(isConnected);
      reported = isConnected;
    });
  },

  /** What on this phone may have kept a request from its server, given the failure's message. */
  obstacleTo: (url, message = '') => {
    if (PLAIN_HTTP.test(message)) return 'plainHttp';
    if (UNTRUSTED.test(message)) return 'untrusted';
    if (!LOCAL_URL.test(url)) return undefined;
    if (networkType === 'cellular') return 'mobileData';
    return networkType === 'wifi' && Platform.OS === 'ios' ? 'localNetwork' : undefined;
  },
};
