import { createRoot } from 'react-dom/client';

import { App } from '../src/App.js';
import { deviceLanguage } from '../src/device/locale.js';
import { becomeOnlyTab } from './becomeOnlyTab.js';
import { hurryIdleWork } from './hurryIdleWork.js';
import notices from './notices.json';

// Long enough for the page that a reload replaces to let go.
const OTHER_TAB_NOTICE_MS = 700;

hurryIdleWork();

const root = createRoot(document.getElementById('root'));

const showNotice = name =>
  root.render(
    <p className="notice" role="alert">
      {(notices[deviceLanguage()] ?? notices.en)[name]}
    </p>
  );

const noticeTimer = setTimeout(showNotice, OTHER_TAB_NOTICE_MS, 'otherTab');
becomeOnlyTab()
  .finally(() => clearTimeout(noticeTimer))
  .then(
    () => root.render(<App />),
    () => showNotice('noStorage')
  );

// Browsers offer both only over HTTPS or on the server's own computer.
navigator.serviceWorker?.register('/serviceWorker.js');
navigator.storage?.persist();
// Chrome grants lasting storage to a site once it is on the home screen.
window.addEventListener('appinstalled', () => navigator.storage.persist());
