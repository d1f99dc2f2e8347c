import { renderUnicodeCompact } from 'uqr';

import { joinUrlOf } from '../../domain/joinAddress.js';
import { buildServer } from '../http/buildServer.js';
import { openLan } from '../lan/openLan.js';

const RENEW_EVERY_MS = 5000;
const WHITE_ON_BLACK = '\x1b[97;40m';
const PLAIN = '\x1b[0m';

// The blocks are the light squares, so a terminal with dark text would show the code inverted.
const qrLines = text =>
  renderUnicodeCompact(text, { border: 2 })
    .split('\n')
    .map(line => (process.stdout.isTTY ? WHITE_ON_BLACK + line + PLAIN : line));

const invitationLines = ({ urls, fingerprint }) => {
  if (urls.length === 0) {
    return ["This machine is on no local network. The QR code comes once it joins the shop's."];
  }
  const [first, ...others] = urls.map(joinUrlOf);
  return [
    ...qrLines(first),
    `To add a phone, scan this with its camera, or open ${first}`,
    ...others.map(url => `If the phone is on another of this machine's networks: ${url}`),
    `The certificate's fingerprint (SHA-256): ${fingerprint}`,
  ];
};

/** The server of `--lan`. It keeps its certificate fresh, and prints a new QR code when it moves. */
export const buildLanServer = async (options, settings) => {
  const lan = await openLan(settings);
  const app = await buildServer({
    ...options,
    https: lan.https,
    mayMove: true,
    readStatus: () => ({ ...options.readStatus?.(), lan: lan.describe() }),
  });
  lan.attach(app);
  const reachLines = () => invitationLines(lan.describe());

  const renew = async () => {
    const [before] = lan.describe().urls;
    await lan.renew();
    if (lan.describe().urls[0] === before) return;
    console.log(["This machine's address has changed.", ...reachLines()].join('\n'));
  };
  let timer;
  app.addHook('onListen', async () => {
    timer = setInterval(() => renew().catch(error => app.log.warn(error)), RENEW_EVERY_MS);
  });
  app.addHook('preClose', async () => clearInterval(timer));
  return { app, scheme: 'https', reachLines };
};
