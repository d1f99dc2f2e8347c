import { JOIN_PATH } from '../../domain/joinAddress.js';
import { originOf } from './addresses.js';
import { JOIN_WORDS } from './joinWords.js';

const CERTIFICATE_PATH = '/store-warehouse.crt';

const HEADERS = {
  // A browser that kept the till from this address before --lan then shows this page, not that till.
  'x-store-warehouse': 'join',
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  connection: 'close',
};

const STYLE = `
body { max-width: 430px; margin: auto; padding: 0 16px 24px; background: #f8fbfe; color: #4a4a4a;
  font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2 { color: #333; line-height: 1.2 }
h1 { margin: 8px 0; font-size: 1.4rem }
h2 { margin: 24px 0 8px; font-size: 1.1rem }
p { margin: 8px 0 }
a, summary { color: #bf4018 }
nav { display: flex; flex-wrap: wrap; column-gap: 24px }
nav a, summary { padding: 12px 0 }
nav a[aria-current] { color: #333; font-weight: bold; text-decoration: none }
ol { margin: 0 0 12px; padding-left: 24px }
details { border-bottom: 1px solid #0000001a }
pre { max-width: 24.5ch; margin: auto; padding: 12px; background: #ecf3fc; font-size: 1rem;
  white-space: pre-wrap; line-break: anywhere }
.button { display: block; padding: 13px; border-radius: 4px; background: #bf4018; color: #fff;
  font-weight: bold; text-align: center; text-decoration: none }
.button:active { opacity: 0.7 }`;

const DEVICES = { android: /Android/, apple: /iPhone|iPad|Macintosh/, windows: /Windows/ };

const languageOf = (query, accepted = '') =>
  [query.get('lang'), ...accepted.split(',').map(tag => tag.trim().slice(0, 2))].find(code =>
    Object.hasOwn(JOIN_WORDS, code)
  ) ?? 'en';

// Nothing that the request says is written into the page.
const renderPage = ({ language, userAgent, serverUrl, fingerprint }) => {
  const words = JOIN_WORDS[language];
  const languageLinks = Object.entries(JOIN_WORDS).map(
    ([code, { name }]) =>
      `<a href="?lang=${code}"${code === language ? ' aria-current="true"' : ''}>${name}</a>`
  );
  const deviceSteps = Object.entries(DEVICES).map(([device, pattern]) => {
    const [name, ...steps] = words[device];
    return `<details${pattern.test(userAgent) ? ' open' : ''}><summary>${name}</summary>
<ol>${steps.map(step => `<li>${step}</li>`).join('')}</ol></details>`;
  });
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>${STYLE}</style>
<nav>${languageLinks.join('')}</nav>
<h1>${words.title}</h1>
<p>${words.intro}</p>
<h2>1. ${words.install}</h2>
<a class="button" href="${CERTIFICATE_PATH}">${words.download}</a>
${deviceSteps.join('\n')}
<p>${words.compare}</p>
<pre>${fingerprint}</pre>
<h2>2. ${words.start}</h2>
<a class="button" href="${serverUrl}/">${words.open}</a>
<p>${words.homeScreen}</p>
<p>${words.warned}</p>
</html>`;
};

/**
 * Answers plain HTTP with the authority's certificate and the page that explains it. Nothing else
 * is redirected to HTTPS, or a program would go on sending its password in the clear first.
 */
export const answerJoinRequests =
  ({ cert, fingerprint }) =>
  ({ method, url, headers, socket }, response) => {
    const send = (status, type, body) =>
      response.writeHead(status, { ...HEADERS, 'content-type': type }).end(body);
    const serverUrl = originOf('https', socket.localAddress, socket.localPort);
    const [path, query] = ['GET', 'HEAD'].includes(method) ? url.split('?') : [];

    if (path === CERTIFICATE_PATH) return send(200, 'application/x-x509-ca-cert', cert);
    if (path !== JOIN_PATH && path !== '/') return send(404, 'text/plain', `Use ${serverUrl}\n`);
    const language = languageOf(new URLSearchParams(query), headers['accept-language']);
    const page = renderPage({ language, userAgent: headers['user-agent'], serverUrl, fingerprint });
    return send(200, 'text/html; charset=utf-8', page);
  };
